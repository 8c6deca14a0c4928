import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftTrip } from '@/entities/trip';
import { SaveTripDialog } from '@/features/manage-trip';
import { Chip, IconLabel, Overlay } from '@/shared/ui';

export function SaveControl(): ReactElement {
  const { t } = useTranslation();
  const { trip, hasChanges } = useDraftTrip();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  return (
    <>
      {trip && !hasChanges ? (
        <View className="min-h-11 justify-center">
          <IconLabel icon="bookmark-check" label={t('results.saved')} />
        </View>
      ) : (
        <Chip
          variant="primary"
          icon="bookmark-outline"
          label={t(trip ? 'tripDetail.saveChanges' : 'results.saveTrip')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <Overlay onClose={closeDialog}>
          <SaveTripDialog onClose={closeDialog} />
        </Overlay>
      )}
    </>
  );
}
