import type { VehicleType } from '@arrivolt/core';
import type { ComponentProps, ReactElement } from 'react';

import { type IconName, IconTile } from '@/shared/ui';

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  scooter: 'moped',
  motorcycle: 'motorbike',
};

interface VehicleIconProps extends Omit<ComponentProps<typeof IconTile>, 'icon'> {
  type: VehicleType;
}

export function VehicleIcon({ type, ...tileProps }: VehicleIconProps): ReactElement {
  return <IconTile icon={VEHICLE_ICONS[type]} {...tileProps} />;
}
