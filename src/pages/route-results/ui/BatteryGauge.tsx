import { getBatteryStatus, type RouteOption } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useFormatter } from '@/entities/preferences';
import { STATUS_STYLES } from '@/entities/route';
import { useColors } from '@/shared/theme';
import { Text } from '@/shared/ui';

import { getDisplayedArrivalPct } from '../model/displayedArrival';
import {
  createGaugeArcData,
  GAUGE_HEIGHT,
  GAUGE_RADIUS,
  GAUGE_WIDTH,
  getGaugePoint,
} from '../model/gaugeGeometry';
import { createPathData } from '../model/pathData';

const TICK_RADII = [GAUGE_RADIUS - 5.5, GAUGE_RADIUS + 5.5];
/** The gauge grows with its text, up to the size that leaves room for the headline. */
const MAX_SCALE = 1.3;

interface BatteryGaugeProps {
  route: RouteOption;
  reservePct: number;
}

export function BatteryGauge({ route, reservePct }: BatteryGaugeProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const colors = useColors();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_SCALE);

  const isUnreachable = route.status === 'unreachable';
  const arrivalPct = getDisplayedArrivalPct(route);
  const arrival = formatPercent(arrivalPct, isUnreachable ? 0 : 1);
  const arrivalStatus = isUnreachable ? route.status : getBatteryStatus(arrivalPct, reservePct);
  const reserveTick = TICK_RADII.map((radius) => getGaugePoint(reservePct, radius));

  return (
    <View
      accessible
      role="img"
      aria-label={t('results.gaugeLabel', {
        arrival: arrival.text,
        reserve: formatPercent(reservePct).text,
      })}
    >
      <Svg
        width={GAUGE_WIDTH * scale}
        height={GAUGE_HEIGHT * scale}
        viewBox={`0 0 ${GAUGE_WIDTH} ${GAUGE_HEIGHT}`}
      >
        <G fill="none" strokeWidth={8} strokeLinecap="round">
          <Path
            d={createGaugeArcData(100)}
            stroke={isUnreachable ? colors.dangerContainer : colors.surfaceVariant}
          />
          <Path
            d={createGaugeArcData(arrivalPct)}
            stroke={colors[STATUS_STYLES[arrivalStatus].levelColor]}
          />
        </G>
        <Path d={createPathData(reserveTick)} stroke={colors.text} strokeWidth={2} />
      </Svg>
      <View className="absolute inset-x-0 bottom-1 items-center">
        <Text variant="headline" maxFontSizeMultiplier={MAX_SCALE} className="-mb-0.5">
          {arrival.value}
        </Text>
        <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_SCALE}>
          {arrival.unit}
        </Text>
      </View>
    </View>
  );
}
