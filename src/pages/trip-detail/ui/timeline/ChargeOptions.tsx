import { findMinimumChargeTargetPct, getDwellS } from '@arrivolt/core';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { getSelectedRoute, setChargeTarget } from '@/entities/trip';
import { useHasLargeText } from '@/shared/lib';
import { Icon, Text } from '@/shared/ui';

import { getChargeOptions } from '../../model/chargeOptions';
import type { WaypointProps } from './WaypointHeader';

/** Renders nothing for a waypoint without a charge target. */
export function ChargeOptions({ entry, results }: WaypointProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatter();
  const hasLargeText = useHasLargeText();
  const { waypoint, batteryPct } = entry;
  if (waypoint.chargeTargetPct === null) return null;

  const options = getChargeOptions({
    waypointKind: waypoint.kind,
    arrivalPct: batteryPct,
    targetPct: waypoint.chargeTargetPct,
    minimumPct: findMinimumChargeTargetPct(getSelectedRoute(results), waypoint.id, results.request),
  });

  function selectTarget(targetPct: number): void {
    setChargeTarget(waypoint.id, targetPct);
    void selectionAsync();
  }

  return (
    <View role="radiogroup" className="rounded-control bg-success-container">
      {options.map(({ kind, targetPct }) => {
        const isSelected = targetPct === waypoint.chargeTargetPct;
        const variant = isSelected ? 'bodyStrong' : 'footnote';
        const label = t(`tripDetail.charging.${kind}`, { target: formatPercent(targetPct).text });
        const dwell = formatDuration(getDwellS(results.request.vehicle, batteryPct, targetPct));
        return (
          <Pressable
            key={kind}
            role="radio"
            aria-label={`${label}, ${dwell}`}
            aria-checked={isSelected}
            onPress={() => selectTarget(targetPct)}
            className="min-h-11 flex-row items-center gap-2 px-3 py-1 active:opacity-60"
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              size={18}
              color="success"
            />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <Text
                variant={variant}
                color="success"
                className={hasLargeText ? 'w-full' : 'flex-1'}
              >
                {label}
              </Text>
              <Text variant={variant} color="success">
                {dwell}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
