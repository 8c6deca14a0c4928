import type { TripPlan } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftTrip } from '@/entities/trip';
import { DeleteTripDialog, RenameTripDialog } from '@/features/manage-trip';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton, Overlay } from '@/shared/ui';

interface OpenDialog {
  kind: 'rename' | 'delete';
  trip: TripPlan;
}

/** Shows no buttons for a trip that is not saved. */
export function SavedTripActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { trip } = useDraftTrip();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  function closeDialog(): void {
    setDialog(null);
  }

  function showSavedTrips(): void {
    closeDialog();
    navigation.popTo('Tabs', { screen: 'Trips' });
  }

  return (
    <>
      {trip && (
        <>
          <IconButton
            icon="pencil-outline"
            accessibilityLabel={t('tripActions.rename.title')}
            onPress={() => setDialog({ kind: 'rename', trip })}
          />
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={t('tripActions.delete.action')}
            onPress={() => setDialog({ kind: 'delete', trip })}
          />
        </>
      )}
      {dialog && (
        <Overlay onClose={closeDialog}>
          {dialog.kind === 'rename' ? (
            <RenameTripDialog trip={dialog.trip} onClose={closeDialog} />
          ) : (
            <DeleteTripDialog trip={dialog.trip} onClose={closeDialog} onDeleted={showSavedTrips} />
          )}
        </Overlay>
      )}
    </>
  );
}
