import type { Vehicle } from '@arrivolt/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import { useVehicle } from '@/entities/vehicle';
import { useTabBarInset } from '@/shared/navigation';

import { FirstTripPrompt } from './FirstTripPrompt';
import { VehicleCard } from './VehicleCard';
import { VehicleMenu } from './VehicleMenu';

export function VehicleList({ vehicles }: { vehicles: Vehicle[] }): ReactElement {
  const tabBarInset = useTabBarInset();
  const [menuVehicleId, setMenuVehicleId] = useState<string | null>(null);
  const menuVehicle = useVehicle(menuVehicleId);
  return (
    <>
      <FlashList
        data={vehicles}
        keyExtractor={(vehicle) => vehicle.id}
        renderItem={({ item }) => (
          <VehicleCard vehicle={item} onOpenMenu={() => setMenuVehicleId(item.id)} />
        )}
        ListFooterComponent={FirstTripPrompt}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: tabBarInset }}
      />
      {menuVehicle && <VehicleMenu vehicle={menuVehicle} onClose={() => setMenuVehicleId(null)} />}
    </>
  );
}
