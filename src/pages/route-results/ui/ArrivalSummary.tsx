import {
  type CurvePoint,
  findThresholdDistanceM,
  type RouteOption,
  summarizeRoute,
} from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter, usePreferences } from '@/entities/preferences';
import { getCompactFractionDigits, StatusBadge } from '@/entities/route';
import { useHasLargeText } from '@/shared/lib';
import { Text } from '@/shared/ui';

import { useStatusHaptics } from '../model/useStatusHaptics';
import { BatteryGauge } from './BatteryGauge';

interface ArrivalSummaryProps {
  route: RouteOption;
  curve: readonly CurvePoint[];
  reservePct: number;
}

export function ArrivalSummary({ route, curve, reservePct }: ArrivalSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const { formatDistance, formatDuration } = useFormatter();
  const hasLargeText = useHasLargeText();
  useStatusHaptics(route.status);

  function getHeadline(): string {
    const emptyAtM = route.status === 'unreachable' ? findThresholdDistanceM(curve, 0) : null;
    if (emptyAtM === null) {
      return t('results.arriveIn', { destination: route.waypoints.at(-1)?.label ?? '' });
    }
    const distance = formatDistance(emptyAtM, getCompactFractionDigits(emptyAtM)).value;
    return t(`results.runsOut.${units}`, { distance });
  }

  function getDurationText(): string {
    const { chargingStopCount, dwellS } = summarizeRoute(route);
    const riding = formatDuration(route.durationS);
    if (chargingStopCount === 0) return t('results.ridingOnly', { riding });
    const charging = formatDuration(dwellS);
    return t('results.ridingAndCharging', { riding, charging, count: chargingStopCount });
  }

  return (
    <View className={hasLargeText ? 'items-start gap-3' : 'flex-row items-center gap-3'}>
      <BatteryGauge route={route} reservePct={reservePct} />
      <View className="max-w-full shrink items-start gap-1">
        <StatusBadge status={route.status} />
        <Text role="heading" variant="title" numberOfLines={3}>
          {getHeadline()}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {getDurationText()}
        </Text>
      </View>
    </View>
  );
}
