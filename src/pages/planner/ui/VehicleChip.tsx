import type { Vehicle } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VehicleIcon } from '@/entities/vehicle';
import { closeVehiclePrompt, useIsVehiclePromptOpen } from '@/features/plan-trip';
import { Icon } from '@/shared/ui';

import { FloatingPill } from './FloatingPill';
import { VehiclePicker } from './VehiclePicker';

export function VehicleChip({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isPromptOpen = useIsVehiclePromptOpen();
  return (
    <>
      <FloatingPill
        label={vehicle.name}
        accessibilityLabel={t('planner.vehicle.change', { name: vehicle.name })}
        leading={<VehicleIcon type={vehicle.type} size={32} shape="circle" />}
        trailing={<Icon name="chevron-down" size={18} />}
        className="shrink pl-1.5 pr-2.5"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <VehiclePicker selectedId={vehicle.id} onClose={() => setIsPickerOpen(false)} />
      )}
      {isPromptOpen && <VehiclePicker selectedId={null} onClose={closeVehiclePrompt} />}
    </>
  );
}
