import { type RouteOption, summarizeRoute } from '@arrivolt/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { useHasLargeText } from '@/shared/lib';
import { Statistic } from '@/shared/ui';

interface RouteStatisticsProps {
  route: RouteOption;
}

export const RouteStatistics = memo(function RouteStatistics({
  route,
}: RouteStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElevation, formatEnergy } = useFormatter();
  const hasLargeText = useHasLargeText();
  const { energyWh, climbM, descentM } = summarizeRoute(route);
  const statistics = [
    { label: t('results.statistics.distance'), value: formatDistance(route.distanceM) },
    { label: t('results.statistics.energy'), value: formatEnergy(energyWh) },
    { label: t('results.statistics.climb'), value: formatElevation(climbM) },
    { label: t('results.statistics.descent'), value: formatElevation(descentM) },
  ];
  return (
    <View className="flex-row flex-wrap justify-between gap-2 border-y border-border py-2.5">
      {statistics.map(({ label, value }) => (
        <View key={label} style={hasLargeText && { minWidth: '48%' }}>
          <Statistic label={label} value={value} />
        </View>
      ))}
    </View>
  );
});
