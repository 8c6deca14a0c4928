import { getBatteryStatus } from '@arrivolt/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { BatteryIcon, getWaypointLabel, STATUS_STYLES } from '@/entities/route';
import type { TripResults } from '@/entities/trip';
import { QuantityText, Text } from '@/shared/ui';

import { formatClockTime } from '../../model/clockTime';
import type { TimelineEntry } from '../../model/timeline';
import { BreachNotice } from './BreachNotice';

export interface WaypointProps {
  entry: TimelineEntry;
  results: TripResults;
}

interface WaypointHeaderProps extends WaypointProps {
  /** Follows the clock time. */
  children?: ReactNode;
}

export function WaypointHeader({ entry, results, children }: WaypointHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { waypoint, stopNumber, batteryPct, arrivalMs } = entry;
  const { reservePct } = results.request;
  const isOrigin = waypoint.kind === 'origin';
  const status = getBatteryStatus(batteryPct, reservePct);
  // Only arrivals count towards the status of a route.
  const isBreach = !isOrigin && status !== 'ok';
  const place = getWaypointLabel(waypoint, t);
  const time = formatClockTime(arrivalMs, t, formatter);
  const fractionDigits = isOrigin || status === 'unreachable' ? 0 : 1;
  const charge = formatter.formatPercent(Math.max(0, batteryPct), fractionDigits);
  const headingLabel = t(`tripDetail.waypoints.${waypoint.kind}`, {
    place,
    number: String(stopNumber),
    charge: charge.text,
  });

  return (
    <View className="gap-1 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text
          role="heading"
          aria-label={headingLabel}
          variant="bodyStrong"
          className="grow basis-[45%]"
        >
          {place}
        </Text>
        <View aria-hidden className="flex-row items-center gap-1.5">
          <QuantityText quantity={charge} color={isBreach ? STATUS_STYLES[status].tone : 'text'} />
          <BatteryIcon batteryPct={batteryPct} reservePct={reservePct} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="footnote" color="textSecondary">
          {t(isOrigin ? 'tripDetail.leave' : 'tripDetail.arrive', { time })}
        </Text>
        {children}
      </View>
      {isBreach && <BreachNotice arrivalPct={batteryPct} status={status} />}
    </View>
  );
}
