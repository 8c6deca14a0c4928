import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { startNewTrip, useDraftField, useDraftTrip, useResults } from '@/entities/trip';
import { Dialog, Overlay } from '@/shared/ui';

import { useDraftDefaults } from '../model/useDraftDefaults';
import { FloatingPill } from './FloatingPill';

/** Renders nothing while the draft is new. Asks first if the draft has unsaved stops. */
export function NewTripButton(): ReactElement | null {
  const { t } = useTranslation();
  const defaults = useDraftDefaults();
  const hasStops = useDraftField('stops').length > 0;
  const results = useResults();
  const { trip, hasChanges } = useDraftTrip();
  const [isConfirming, setIsConfirming] = useState(false);
  const needsConfirmation = hasStops && (trip === null || hasChanges);

  function closeDialog(): void {
    setIsConfirming(false);
  }

  function resetDraft(): void {
    closeDialog();
    startNewTrip(defaults);
  }

  if (!hasStops && results === null && trip === null) return null;
  return (
    <>
      <FloatingPill
        label={t('planner.newTrip.action')}
        className="px-3.5"
        onPress={needsConfirmation ? () => setIsConfirming(true) : resetDraft}
      />
      {isConfirming && (
        <Overlay onClose={closeDialog}>
          <Dialog
            title={t('planner.newTrip.title')}
            message={t('planner.newTrip.message')}
            confirmLabel={t('planner.newTrip.confirm')}
            onConfirm={resetDraft}
            onCancel={closeDialog}
          />
        </Overlay>
      )}
    </>
  );
}
