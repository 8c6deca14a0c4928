import { summarizeRoute } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { StatusBadge } from '@/entities/route';
import { getSelectedRoute, type TripResults } from '@/entities/trip';
import { useVehicle } from '@/entities/vehicle';
import { Card, Divider, Statistic, Text } from '@/shared/ui';

import { SaveControl } from './SaveControl';

export function TripSummaryCard({ results }: { results: TripResults }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDistance, formatDuration, formatEnergy, formatTime } = useFormatter();
  const vehicle = useVehicle(results.request.vehicle.id) ?? results.request.vehicle;
  const route = getSelectedRoute(results);
  const { energyWh, totalDurationS } = summarizeRoute(route);
  const plannedMs = Date.parse(results.plannedAt);

  return (
    <Card className="px-4">
      <View className="flex-row flex-wrap-reverse items-center gap-x-4 gap-y-2 py-3">
        <View className="max-w-full grow flex-row flex-wrap justify-between gap-x-3 gap-y-2">
          <Statistic
            label={t('results.statistics.distance')}
            value={formatDistance(route.distanceM)}
          />
          <Statistic label={t('tripDetail.totalTime')} value={formatDuration(totalDurationS)} />
          <Statistic label={t('results.statistics.energy')} value={formatEnergy(energyWh)} />
        </View>
        <StatusBadge status={route.status} />
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-1">
        <View accessible className="shrink py-1.5">
          <Text variant="footnoteStrong">{vehicle.name}</Text>
          <Text variant="overline" color="textSecondary">
            {t('route.plannedAt', { day: formatDay(plannedMs), time: formatTime(plannedMs) })}
          </Text>
        </View>
        <SaveControl />
      </View>
    </Card>
  );
}
