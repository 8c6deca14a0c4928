import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVehicles } from '@/entities/vehicle';
import { useAppNavigation } from '@/shared/navigation';
import { Button, TabScreen } from '@/shared/ui';

import { EmptyGarage } from './EmptyGarage';
import { VehicleList } from './VehicleList';

export function GaragePage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const vehicles = useVehicles();
  const hasVehicles = vehicles.length > 0;

  function addVehicle(): void {
    navigation.navigate('VehicleEditor');
  }

  return (
    <TabScreen
      title={t('common.tabs.Garage')}
      action={
        hasVehicles && (
          <Button
            variant="tonal"
            shape="pill"
            icon="plus"
            label={t('garage.add')}
            onPress={addVehicle}
          />
        )
      }
    >
      {hasVehicles ? <VehicleList vehicles={vehicles} /> : <EmptyGarage onAdd={addVehicle} />}
    </TabScreen>
  );
}
