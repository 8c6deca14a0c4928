import { VEHICLE_TYPES } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VEHICLE_ICONS } from '@/entities/vehicle';
import { SegmentedControl } from '@/shared/ui';

import type { VehicleFormValues } from '../../model/vehicleFormValues';

export function TypeControl(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<VehicleFormValues, 'type'>({ name: 'type' });
  return (
    <SegmentedControl
      accessibilityLabel={t('vehicleEditor.type')}
      options={VEHICLE_TYPES.map((type) => ({
        value: type,
        label: t(`vehicle.types.${type}`),
        icon: VEHICLE_ICONS[type],
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
