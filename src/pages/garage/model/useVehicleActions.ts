import type { Vehicle } from '@arrivolt/core';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { activateVehicle, deleteVehicle, useActiveVehicle } from '@/entities/vehicle';
import { useAppNavigation } from '@/shared/navigation';
import { showToast } from '@/shared/ui';

interface VehicleActions {
  isActive: boolean;
  setActive: () => void;
  openEditor: () => void;
  removeVehicle: () => Promise<void>;
}

export function useVehicleActions({ id, name }: Vehicle): VehicleActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const activeVehicle = useActiveVehicle();
  return {
    isActive: activeVehicle?.id === id,
    setActive: () => {
      activateVehicle(id);
      void selectionAsync();
      showToast(t('garage.isActive', { name }));
    },
    openEditor: () => navigation.navigate('VehicleEditor', { vehicleId: id }),
    removeVehicle: async () => {
      if (await deleteVehicle(id)) showToast(t('garage.deletion.done'));
    },
  };
}
