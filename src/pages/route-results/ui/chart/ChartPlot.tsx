import type { CurvePoint, RouteOption } from '@arrivolt/core';
import { type ReactElement, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useFormatter } from '@/entities/preferences';
import { STATUS_STYLES } from '@/entities/route';
import { useColors } from '@/shared/theme';

import { getBatteryLines, getStopMarkers, projectCurve } from '../../model/batteryGeometry';
import { CHART_HEIGHT, type ChartScale } from '../../model/chartScale';
import { getElevationArea } from '../../model/elevationGeometry';
import { findPeakLabelPosition } from '../../model/peakLabel';
import { ChartAxes } from './ChartAxes';
import { ChartLabel } from './ChartLabel';
import { ChartStop } from './ChartStop';

interface ChartPlotProps {
  route: RouteOption;
  curve: readonly CurvePoint[];
  reservePct: number;
  scale: ChartScale;
}

export function ChartPlot({ route, curve, reservePct, scale }: ChartPlotProps): ReactElement {
  const { formatElevation } = useFormatter();
  const colors = useColors();

  // A recalculation keeps the identity of `batteryProfile`.
  const { pathData: elevationPathData, peak } = useMemo(
    () => getElevationArea(route.batteryProfile, scale),
    [route.batteryProfile, scale]
  );
  const reserveLine = [0, scale.plotWidth].map((x) => ({ x, y: scale.getY(reservePct) }));
  const peakLabel = findPeakLabelPosition(peak, [reserveLine, projectCurve(curve, scale)], scale);

  return (
    <Svg aria-hidden width={scale.width} height={CHART_HEIGHT}>
      <Path d={elevationPathData} fill={colors.textDisabled} fillOpacity={0.26} />
      <ChartAxes scale={scale} distanceM={route.distanceM} reservePct={reservePct} />
      {peakLabel && (
        <ChartLabel {...peakLabel} anchor="middle" text={formatElevation(peak.elevationM).text} />
      )}
      {getBatteryLines(curve, reservePct, scale).map(({ status, pathData }, lineIndex) => (
        <Path
          key={lineIndex}
          d={pathData}
          fill="none"
          stroke={colors[STATUS_STYLES[status].lineColor]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {getStopMarkers(route.legs, reservePct, scale).map((marker) => (
        <ChartStop key={marker.waypointId} marker={marker} />
      ))}
    </Svg>
  );
}
