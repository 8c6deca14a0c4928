import { getBatteryCurve } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getSelectedRoute, type TripResults } from '@/entities/trip';
import { BreachBanner, findPrimaryBreach } from '@/widgets/route-warnings';

import { applyPreviewChanges, usePreviewChanges } from '../model/previewStore';
import { ArrivalSummary } from './ArrivalSummary';
import { BatteryChart } from './chart/BatteryChart';
import { RouteStatistics } from './RouteStatistics';
import { RouteTabs } from './RouteTabs';

/** The banner comes last, so that the chart stays where it is when the status changes. */
export function RecalculationPreview({ results }: { results: TripResults }): ReactElement {
  const preview = applyPreviewChanges(results, usePreviewChanges());
  const route = getSelectedRoute(preview);
  const curve = getBatteryCurve(route, preview.request);
  const { reservePct } = preview.request;
  const breach = findPrimaryBreach(route, reservePct);
  return (
    <View className="gap-2 pb-2">
      <RouteTabs results={preview} />
      <ArrivalSummary route={route} curve={curve} reservePct={reservePct} />
      <BatteryChart route={route} curve={curve} reservePct={reservePct} />
      {breach ? (
        <BreachBanner breach={breach} reservePct={reservePct} />
      ) : (
        // The sliders change no statistic, so the stored route saves a render.
        <RouteStatistics route={getSelectedRoute(results)} />
      )}
    </View>
  );
}
