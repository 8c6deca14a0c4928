import type { CurvePoint, RouteOption } from '@arrivolt/core';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/shared/lib';

import { CHART_HEIGHT, createChartScale } from '../../model/chartScale';
import { useChartSummary } from '../../model/useChartSummary';
import { useScrubGesture } from '../../model/useScrubGesture';
import { ChartCursor } from './ChartCursor';
import { ChartPlot } from './ChartPlot';

const SHEET_PADDING = 16;

interface BatteryChartProps {
  route: RouteOption;
  curve: readonly CurvePoint[];
  reservePct: number;
}

export function BatteryChart({ route, curve, reservePct }: BatteryChartProps): ReactElement {
  const initialWidth = useWindowDimensions().width - 2 * SHEET_PADDING;
  const [{ width }, handleLayout] = useLayoutSize({ width: initialWidth, height: CHART_HEIGHT });
  const scale = useMemo(() => createChartScale(width, route.distanceM), [width, route.distanceM]);
  const scrubGesture = useScrubGesture(scale);
  const summary = useChartSummary(curve, route.distanceM);

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        testID="battery-chart"
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        onLayout={handleLayout}
      >
        <ChartPlot route={route} curve={curve} reservePct={reservePct} scale={scale} />
        <ChartCursor curve={curve} reservePct={reservePct} scale={scale} />
      </View>
    </GestureDetector>
  );
}
