import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAppNavigation, useTabBarInset } from '@/shared/navigation';
import { Button, EmptyState } from '@/shared/ui';

import { TripsIllustration } from './TripsIllustration';

export function EmptyTrips(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tabBarInset = useTabBarInset();
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <View style={{ paddingBottom: tabBarInset }}>
        <EmptyState
          picture={<TripsIllustration />}
          title={t('savedTrips.empty.title')}
          titleVariant="headline"
          message={t('savedTrips.empty.message')}
        >
          <Button
            icon="map-marker-path"
            label={t('savedTrips.empty.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Planner' })}
            className="min-w-52"
          />
        </EmptyState>
      </View>
    </ScrollView>
  );
}
