import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useResults, useTrips } from '@/entities/trip';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Text } from '@/shared/ui';

/** Renders nothing for a rider who has a planned or saved trip. */
export function FirstTripPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const results = useResults();
  const trips = useTrips();
  if (results || trips.length > 0) return null;
  return (
    <View className="mx-4 mb-3 gap-1 rounded-card bg-primary-container p-4">
      <Text role="heading" variant="title">
        {t('garage.firstTrip.title')}
      </Text>
      <Text color="textSecondary">{t('garage.firstTrip.message')}</Text>
      <Button
        icon="map-marker-path"
        label={t('garage.firstTrip.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Planner' })}
        className="mt-3"
      />
    </View>
  );
}
