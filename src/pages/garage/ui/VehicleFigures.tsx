import { getTypicalRangeM, type Vehicle } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { useHasLargeText } from '@/shared/lib';
import { Statistic } from '@/shared/ui';

export function VehicleFigures({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { formatCapacity, formatDistance, formatSpeed } = useFormatter();
  const hasLargeText = useHasLargeText();
  const figures = [
    { label: t('vehicle.typicalRange'), value: formatDistance(getTypicalRangeM(vehicle), 0) },
    { label: t('garage.capacity'), value: formatCapacity(vehicle.capacityKwh) },
    { label: t('vehicle.topSpeed'), value: formatSpeed(vehicle.topSpeedKmh) },
  ];
  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      {figures.map((figure) => (
        <View key={figure.label} className={hasLargeText ? 'min-w-[45%]' : 'min-w-[28%]'}>
          <Statistic {...figure} />
        </View>
      ))}
    </View>
  );
}
