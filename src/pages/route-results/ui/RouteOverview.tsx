import { getBatteryCurve } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { DataAttribution } from '@/entities/route';
import { getSelectedRoute, type TripResults } from '@/entities/trip';
import { PlanErrorBanner } from '@/features/plan-trip';
import { IconLabel, OfflineBanner } from '@/shared/ui';
import { RouteWarnings } from '@/widgets/route-warnings';

import { ArrivalSummary } from './ArrivalSummary';
import { BatteryChart } from './chart/BatteryChart';
import { ChartHeader } from './chart/ChartHeader';
import { RouteStatistics } from './RouteStatistics';
import { RouteTabs } from './RouteTabs';

export function RouteOverview({ results }: { results: TripResults }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const route = getSelectedRoute(results);
  const curve = getBatteryCurve(route, results.request);
  const { reservePct } = results.request;
  const plannedAtMs = Date.parse(results.plannedAt);
  // A warning takes the row of the statistics, so that the chart stays in view.
  const hasWarning = route.status !== 'ok';

  return (
    <View className="gap-3">
      <OfflineBanner />
      <PlanErrorBanner />
      <RouteTabs results={results} />
      <ArrivalSummary route={route} curve={curve} reservePct={reservePct} />
      <RouteWarnings results={results} />
      {!hasWarning && <RouteStatistics route={route} />}
      <View className="gap-1.5 pb-2">
        <ChartHeader route={route} />
        <BatteryChart route={route} curve={curve} reservePct={reservePct} />
      </View>
      {hasWarning && <RouteStatistics route={route} />}
      <View className="items-center">
        <IconLabel
          icon="clock-outline"
          label={t('route.plannedAt', {
            day: formatDay(plannedAtMs),
            time: formatTime(plannedAtMs),
          })}
        />
        <DataAttribution />
      </View>
    </View>
  );
}
