import { getBatteryStatus } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { STATUS_STYLES, WaypointBadge } from '@/entities/route';
import { useColors } from '@/shared/theme';

import type { TimelineEntry } from '../../model/timeline';

interface TimelineTrackProps {
  entry: TimelineEntry;
  reservePct: number;
}

/** A waypoint's badge, between lines in the status colours of the legs before and after it. */
export function TimelineTrack({ entry, reservePct }: TimelineTrackProps): ReactElement {
  const colors = useColors();
  const { waypoint, stopNumber, batteryPct, nextLeg } = entry;

  function getLineStyle(arrivalPct: number): ViewStyle {
    const status = getBatteryStatus(arrivalPct, reservePct);
    const backgroundColor = colors[STATUS_STYLES[status].lineColor];
    return { backgroundColor, opacity: status === 'ok' ? 0.3 : 1 };
  }

  return (
    <View className="items-center">
      <View className="h-[11px]">
        {waypoint.kind !== 'origin' && (
          <View className="w-0.5 flex-1" style={getLineStyle(batteryPct)} />
        )}
      </View>
      <WaypointBadge kind={waypoint.kind} number={stopNumber} />
      {nextLeg && <View className="w-0.5 flex-1" style={getLineStyle(nextLeg.arrivalPct)} />}
    </View>
  );
}
