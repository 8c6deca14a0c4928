import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { type TripResults, useResults } from '@/entities/trip';

import { commitPreview } from './previewStore';
import { type PendingPlan, usePendingPlan } from './usePendingPlan';

export type ResultsView =
  | ({ mode: 'loading' } & PendingPlan)
  | { mode: 'overview'; results: TripResults; openSliders: () => void }
  | { mode: 'recalculation'; results: TripResults; closeSliders: () => void };

/** Returns null when there is neither a plan in progress nor a result. The screen then closes. */
export function useResultsView(): ResultsView | null {
  const results = useResults();
  const pendingPlan = usePendingPlan(results !== null);
  const [areSlidersOpen, setAreSlidersOpen] = useState(false);

  function closeSliders(): void {
    commitPreview();
    setAreSlidersOpen(false);
  }

  // The back button and the back gesture close the sliders first.
  usePreventRemove(areSlidersOpen, closeSliders);

  if (pendingPlan) return { mode: 'loading', ...pendingPlan };
  if (!results) return null;
  if (areSlidersOpen) return { mode: 'recalculation', results, closeSliders };
  return { mode: 'overview', results, openSliders: () => setAreSlidersOpen(true) };
}
