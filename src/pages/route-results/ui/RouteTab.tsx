import type { RouteOption } from '@arrivolt/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { STATUS_STYLES } from '@/entities/route';
import { selectRoute } from '@/entities/trip';
import { Icon, Text } from '@/shared/ui';

import { getDisplayedArrivalPct } from '../model/displayedArrival';
import { formatRouteTotals } from '../model/routeTotals';

interface RouteTabProps {
  route: RouteOption;
  isSelected: boolean;
  isNarrow: boolean;
}

export function RouteTab({ route, isSelected, isNarrow }: RouteTabProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { tone, icon } = STATUS_STYLES[route.status];
  const number = String(route.index + 1);
  const { duration, distance } = formatRouteTotals(route, formatter);
  const arrival = formatter.formatPercent(getDisplayedArrivalPct(route), 1).text;
  const status = t(`route.status.${route.status}`);
  const isReachable = route.status !== 'unreachable';

  return (
    <Pressable
      role="tab"
      aria-label={t('results.tabLabel', { number, duration, distance, arrival, status })}
      aria-selected={isSelected}
      onPress={() => selectRoute(route.index)}
      className={clsx(
        'min-h-14 grow justify-center gap-0.5 rounded-control border-2 py-1 active:opacity-70',
        // The minimum width keeps the tabs equal while their text changes.
        isNarrow ? 'min-w-[88px] items-center px-1' : 'min-w-[108px] pl-2 pr-1.5',
        isSelected ? 'border-primary bg-surface' : 'border-surface-variant bg-surface-variant'
      )}
    >
      <View className={isNarrow ? 'items-center' : 'flex-row items-baseline gap-1.5'}>
        <Text variant="bodyStrong">{duration}</Text>
        <Text variant="overline" color="textSecondary">
          {distance}
        </Text>
      </View>
      <View className="min-h-[18px] flex-row items-center gap-1">
        {(isReachable || !isNarrow) && <Icon name={icon} size={14} color={tone} />}
        <Text variant={isReachable ? 'footnoteStrong' : 'overline'} color={tone}>
          {isReachable ? arrival : status}
        </Text>
      </View>
    </Pressable>
  );
}
