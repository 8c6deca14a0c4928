import { type RouteOption, summarizeRoute } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { Statistic } from '@/shared/ui';

export function RouteStatistics({ route }: { route: RouteOption }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatElevation, formatEnergy } = useFormatter();
  const { energyWh, climbM, descentM } = summarizeRoute(route);
  return (
    <View className="flex-row flex-wrap justify-between gap-2 border-y border-border py-2.5">
      <Statistic label={t('results.statistics.distance')} value={formatDistance(route.distanceM)} />
      <Statistic label={t('results.statistics.energy')} value={formatEnergy(energyWh)} />
      <Statistic label={t('results.statistics.climb')} value={formatElevation(climbM)} />
      <Statistic label={t('results.statistics.descent')} value={formatElevation(descentM)} />
    </View>
  );
}
