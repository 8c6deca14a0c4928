import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUnsavedStops, startNewTrip, useDraft, useResults, useTrip } from '@/entities/trip';
import { DialogOverlay } from '@/shared/ui';

import { useDraftDefaults } from '../model/useDraftDefaults';
import { FloatingPill } from './FloatingPill';

/** Renders nothing while the draft is new. Asks first if the draft has unsaved stops. */
export function NewTripButton(): ReactElement | null {
  const { t } = useTranslation();
  const defaults = useDraftDefaults();
  const draft = useDraft();
  const results = useResults();
  const trip = useTrip(draft.tripId);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
  }

  function resetDraft(): void {
    closeDialog();
    startNewTrip(defaults);
  }

  if (draft.stops.length === 0 && results === null && trip === null) return null;
  return (
    <>
      <FloatingPill
        label={t('planner.newTrip.action')}
        className="px-3.5"
        onPress={hasUnsavedStops(draft, trip) ? () => setIsConfirming(true) : resetDraft}
      />
      {isConfirming && (
        <DialogOverlay
          title={t('planner.newTrip.title')}
          message={t('planner.newTrip.message')}
          confirmLabel={t('planner.newTrip.confirm')}
          onConfirm={resetDraft}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
