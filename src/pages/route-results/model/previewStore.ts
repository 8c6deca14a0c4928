import type { BatterySettings } from '@arrivolt/core';
import { create } from 'zustand';

import {
  applyBatteryLevels,
  setReservePct,
  setStartChargePct,
  type TripResults,
} from '@/entities/trip';

type PreviewChanges = Partial<Pick<BatterySettings, 'startChargePct' | 'reservePct'>>;

// Holds the sliders' changes until `commitPreview`. A write to the draft on each slider step would
// also render this page's sheet, and Planner, which stays mounted under it.
const usePreviewStore = create<PreviewChanges>(() => ({}));

export function setPreviewStartChargePct(startChargePct: number): void {
  usePreviewStore.setState({ startChargePct });
}

export function setPreviewReservePct(reservePct: number): void {
  usePreviewStore.setState({ reservePct });
}

/** Moves the sliders' changes to the draft. */
export function commitPreview(): void {
  const { startChargePct, reservePct } = usePreviewStore.getState();
  if (startChargePct !== undefined) setStartChargePct(startChargePct);
  if (reservePct !== undefined) setReservePct(reservePct);
  usePreviewStore.setState({}, true);
}

export function usePreviewChanges(): PreviewChanges {
  return usePreviewStore();
}

export function applyPreviewChanges(results: TripResults, changes: PreviewChanges): TripResults {
  return applyBatteryLevels(results, { ...results.request, ...changes });
}
