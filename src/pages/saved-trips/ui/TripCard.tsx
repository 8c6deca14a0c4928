import type { TripPlan } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { getCompactFractionDigits } from '@/entities/route';
import { getSelectedRoute, useCachedResults } from '@/entities/trip';
import { getTripOutline } from '@/features/manage-trip';
import { Card, IconButton, Text } from '@/shared/ui';

import { RouteThumbnail } from './RouteThumbnail';
import { TripOutcome } from './TripOutcome';

interface TripCardProps {
  trip: TripPlan;
  onOpen: () => void;
  onOpenMenu: () => void;
}

/** Holds no state of its own, because the list recycles it for other trips. */
export function TripCard({ trip, onOpen, onOpenMenu }: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayLabel, formatDistance } = useFormatter();
  const results = useCachedResults(trip);
  const route = results && getSelectedRoute(results);
  const { origin, destination, isRoundTrip } = getTripOutline(trip.waypoints);
  const distance =
    route && formatDistance(route.distanceM, getCompactFractionDigits(route.distanceM));
  const day = formatDayLabel(Date.parse(results?.plannedAt ?? trip.updatedAt));

  return (
    <View className="px-4 pb-3">
      <Card>
        <Pressable
          role="button"
          onPress={() => onOpen()}
          className="flex-row items-start gap-3 p-3 active:opacity-60"
        >
          <View
            aria-hidden
            className="aspect-square w-1/4 max-w-24 rounded-control bg-primary-container"
          >
            {results !== undefined && (
              <RouteThumbnail waypoints={trip.waypoints} polyline={route?.polyline} />
            )}
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="title" numberOfLines={2} className="pr-6">
              {trip.name}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {`${origin} ${isRoundTrip ? '⇄' : '→'} ${destination}`}
            </Text>
            <Text variant="overline" color="textSecondary">
              {distance ? `${distance.text} · ${day}` : day}
            </Text>
            <TripOutcome vehicleId={trip.vehicleId} results={results} />
          </View>
        </Pressable>
        <View className="absolute right-0 top-0">
          <IconButton
            icon="dots-vertical"
            color="textSecondary"
            accessibilityLabel={t('savedTrips.actions', { name: trip.name })}
            onPress={onOpenMenu}
          />
        </View>
      </Card>
    </View>
  );
}
