import { type CurvePoint, getBatteryStatus, interpolateCurve } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useFormatter } from '@/entities/preferences';
import { STATUS_STYLES } from '@/entities/route';
import { useColors } from '@/shared/theme';
import { IconLabel } from '@/shared/ui';

import { CHART_HEIGHT, type ChartScale, PLOT_BOTTOM } from '../../model/chartScale';
import { useCursorDistanceM } from '../../model/cursorStore';

interface ChartCursorProps {
  curve: readonly CurvePoint[];
  reservePct: number;
  scale: ChartScale;
}

/** The readout lies above the chart, where the finger does not cover it. */
export function ChartCursor({ curve, reservePct, scale }: ChartCursorProps): ReactElement | null {
  const { formatDistance, formatElevation, formatPercent } = useFormatter();
  const colors = useColors();
  const cursorDistanceM = useCursorDistanceM();
  if (cursorDistanceM === null) return null;

  const { distanceM, elevationM, batteryPct } = interpolateCurve(curve, cursorDistanceM);
  const { lineColor } = STATUS_STYLES[getBatteryStatus(batteryPct, reservePct)];
  const battery = formatPercent(Math.max(batteryPct, 0), 1);
  const x = scale.getX(distanceM);

  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width={scale.width} height={CHART_HEIGHT}>
        <Path d={`M${x} 0V${PLOT_BOTTOM}`} stroke={colors.text} strokeWidth={1.5} />
        <Circle
          cx={x}
          cy={scale.getY(batteryPct)}
          r={6}
          fill={colors[lineColor]}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      </Svg>
      {/* The two spacers keep the readout over the cursor and inside the chart, at any width. */}
      <View className="absolute -inset-x-2 flex-row" style={{ bottom: CHART_HEIGHT }}>
        <View style={{ flexGrow: x }} />
        <View className="shrink flex-row flex-wrap gap-x-3 rounded-control bg-text px-3 py-1.5">
          <IconLabel
            icon="map-marker-distance"
            color="surface"
            label={formatDistance(distanceM).text}
          />
          <IconLabel icon="terrain" color="surface" label={formatElevation(elevationM).text} />
          <IconLabel icon="battery-70" color="surface" label={battery.text} />
        </View>
        <View style={{ flexGrow: scale.plotWidth - x }} />
      </View>
    </View>
  );
}
