import type { TripPlan } from '@arrivolt/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useTabBarInset } from '@/shared/navigation';

import { TripCard } from './TripCard';

interface TripListProps {
  trips: TripPlan[];
  onOpen: (trip: TripPlan) => void;
  onOpenMenu: (trip: TripPlan) => void;
}

export function TripList({ trips, onOpen, onOpenMenu }: TripListProps): ReactElement {
  const tabBarInset = useTabBarInset();
  return (
    <FlashList
      data={trips}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => (
        <TripCard trip={item} onOpen={() => onOpen(item)} onOpenMenu={() => onOpenMenu(item)} />
      )}
      // A card reads its cached results when it renders, so none renders ahead of the viewport.
      drawDistance={0}
      // The default would leave a newly saved trip hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: tabBarInset }}
    />
  );
}
