import { type RouteOption, summarizeRoute } from '@arrivolt/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { getCompactFractionDigits, STATUS_STYLES } from '@/entities/route';
import { selectRoute } from '@/entities/trip';
import { Icon, Text } from '@/shared/ui';

import { getDisplayedArrivalPct } from '../model/displayedArrival';

interface RouteTabProps {
  route: RouteOption;
  isSelected: boolean;
}

export function RouteTab({ route, isSelected }: RouteTabProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatPercent } = useFormatter();
  const { tone, icon } = STATUS_STYLES[route.status];
  const number = String(route.index + 1);
  const duration = formatDuration(summarizeRoute(route).totalDurationS);
  const distance = formatDistance(route.distanceM, getCompactFractionDigits(route.distanceM)).text;
  const arrival = formatPercent(getDisplayedArrivalPct(route), 1).text;
  const status = t(`route.status.${route.status}`);

  return (
    <Pressable
      role="tab"
      aria-label={t('results.tabLabel', { number, duration, distance, arrival, status })}
      aria-selected={isSelected}
      onPress={() => selectRoute(route.index)}
      className={clsx(
        'min-h-14 min-w-[112px] grow justify-center gap-0.5 rounded-control border-2 px-2 py-1 active:opacity-70',
        isSelected ? 'border-primary bg-surface' : 'border-surface-variant bg-surface-variant'
      )}
    >
      <View className="flex-row items-baseline justify-between gap-1.5">
        <Text variant="bodyStrong">{duration}</Text>
        <Text variant="overline" color="textSecondary">
          {distance}
        </Text>
      </View>
      <View className="min-h-[18px] flex-row items-center gap-1">
        <Icon name={icon} size={14} color={tone} />
        {route.status === 'unreachable' ? (
          <Text variant="overline" color={tone}>
            {status}
          </Text>
        ) : (
          <Text variant="footnoteStrong" color={tone}>
            {arrival}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
