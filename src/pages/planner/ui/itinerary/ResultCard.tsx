import { summarizeRoute } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { StatusBadge } from '@/entities/route';
import { getSelectedRoute, type TripResults } from '@/entities/trip';
import { useAreResultsOutdated } from '@/features/plan-trip';
import { Icon, IconLabel, QuantityText, Text } from '@/shared/ui';

interface ResultCardProps {
  results: TripResults;
  /** Null for a trip that is not saved. */
  tripName: string | null;
  onPress: () => void;
}

export function ResultCard({ results, tripName, onPress }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDistance, formatPercent } = useFormatter();
  const isOutdated = useAreResultsOutdated();
  const route = getSelectedRoute(results);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-1 rounded-card border border-border py-2.5 pl-3.5 pr-2 active:bg-surface-variant"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
            {tripName ?? t('planner.result.title', { place: route.waypoints.at(-1)?.label ?? '' })}
          </Text>
          {route.status !== 'unreachable' && (
            <QuantityText
              quantity={formatPercent(summarizeRoute(route).arrivalPct, 1)}
              color={isOutdated ? 'textSecondary' : 'text'}
            />
          )}
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="footnote" color="textSecondary">
            {t('planner.result.summary', {
              distance: formatDistance(route.distanceM).text,
              day: formatDay(Date.parse(results.plannedAt)),
            })}
          </Text>
          {isOutdated ? (
            <IconLabel icon="history" color="warning" label={t('planner.result.outdated')} />
          ) : (
            <StatusBadge status={route.status} />
          )}
        </View>
      </View>
      <Icon name="chevron-right" color="textDisabled" />
    </Pressable>
  );
}
