import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useResults } from '@/entities/trip';
import { useVehicle } from '@/entities/vehicle';
import type { PageProps } from '@/shared/navigation';
import { Button, EmptyState, IconTile, StackScreen } from '@/shared/ui';

import { RideForm } from './RideForm';

export function LogRidePage({ navigation }: PageProps<'LogRide'>): ReactElement {
  const { t } = useTranslation();
  const results = useResults();
  const vehicle = useVehicle(results?.request.vehicle.id);

  return (
    <StackScreen title={t('logRide.title')}>
      {results && vehicle ? (
        // A plan that finishes while this screen is open can replace the stops.
        <RideForm key={results.plannedAt} vehicle={vehicle} results={results} />
      ) : (
        <ScrollView contentContainerClassName="grow justify-center pb-24">
          <EmptyState
            picture={<IconTile icon="garage-alert-variant" shape="circle" size={64} />}
            title={t('logRide.noVehicle.title')}
            message={t('logRide.noVehicle.message')}
          >
            <Button
              variant="tonal"
              shape="pill"
              label={t('logRide.noVehicle.action')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Planner' })}
            />
          </EmptyState>
        </ScrollView>
      )}
    </StackScreen>
  );
}
