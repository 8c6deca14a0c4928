import { getTypicalRangeM } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { activateVehicle, useVehicles, VehicleIcon } from '@/entities/vehicle';
import { useAppNavigation } from '@/shared/navigation';
import { Banner, Button, OptionRow, Overlay, SheetPanel } from '@/shared/ui';

interface VehiclePickerProps {
  /** Null when the trip's vehicle was deleted. */
  selectedId: string | null;
  onClose: () => void;
}

export function VehiclePicker({ selectedId, onClose }: VehiclePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatCapacity, formatDistance } = useFormatter();
  const navigation = useAppNavigation();
  const vehicles = useVehicles();

  function chooseVehicle(id: string): void {
    activateVehicle(id);
    onClose();
  }

  function openGarage(): void {
    onClose();
    navigation.popTo('Tabs', { screen: 'Garage' });
  }

  return (
    <Overlay onClose={onClose}>
      <SheetPanel title={t('planner.vehicle.choose')} onClose={onClose}>
        <View className="gap-1">
          {selectedId === null && (
            <Banner
              tone="warning"
              title={t('planner.vehicle.deletedTitle')}
              message={t('planner.vehicle.deletedMessage')}
            />
          )}
          {vehicles.map((vehicle) => (
            <OptionRow
              key={vehicle.id}
              leading={<VehicleIcon type={vehicle.type} />}
              title={vehicle.name}
              subtitle={t('planner.vehicle.figures', {
                capacity: formatCapacity(vehicle.capacityKwh).text,
                range: formatDistance(getTypicalRangeM(vehicle), 0).text,
              })}
              isSelected={vehicle.id === selectedId}
              onPress={() => chooseVehicle(vehicle.id)}
            />
          ))}
          <Button
            variant="secondary"
            icon="garage-variant"
            label={t('planner.emptyGarage.openGarage')}
            onPress={openGarage}
            className="mt-2"
          />
        </View>
      </SheetPanel>
    </Overlay>
  );
}
