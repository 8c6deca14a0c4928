import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftTrip } from '@/entities/trip';
import { SaveTripDialog } from '@/features/manage-trip';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Overlay } from '@/shared/ui';

export function RouteActions({ isReachable }: { isReachable: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { trip, hasChanges } = useDraftTrip();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isSaved = trip !== null && !hasChanges;

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant={isSaved ? 'tonal' : 'secondary'}
        icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
        label={t(isSaved ? 'results.saved' : 'results.saveTrip')}
        onPress={() => setIsDialogOpen(true)}
        className="grow"
      />
      <Button
        variant={isReachable ? 'primary' : 'secondary'}
        label={t('results.selectRoute')}
        onPress={() => navigation.navigate('TripDetail')}
        className="grow-[8]"
      />
      {isDialogOpen && (
        <Overlay onClose={closeDialog}>
          <SaveTripDialog onClose={closeDialog} />
        </Overlay>
      )}
    </View>
  );
}
