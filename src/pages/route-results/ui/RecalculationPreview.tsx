import { getBatteryCurve } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getSelectedRoute, type TripResults } from '@/entities/trip';
import { RouteWarnings } from '@/widgets/route-warnings';

import { ArrivalSummary } from './ArrivalSummary';
import { BatteryChart } from './chart/BatteryChart';
import { RouteStatistics } from './RouteStatistics';
import { RouteTabs } from './RouteTabs';

/** The warnings come last, so that the chart stays where it is when the status changes. */
export function RecalculationPreview({ results }: { results: TripResults }): ReactElement {
  const route = getSelectedRoute(results);
  const curve = getBatteryCurve(route, results.request);
  const { reservePct } = results.request;
  return (
    <View className="gap-2">
      <RouteTabs results={results} />
      <ArrivalSummary route={route} curve={curve} reservePct={reservePct} />
      <BatteryChart route={route} curve={curve} reservePct={reservePct} />
      <RouteWarnings results={results} />
      {route.status === 'ok' && <RouteStatistics route={route} />}
    </View>
  );
}
