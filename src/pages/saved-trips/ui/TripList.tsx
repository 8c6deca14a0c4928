import type { TripPlan } from '@arrivolt/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { openSavedTrip } from '@/features/plan-trip';
import { useAppNavigation, useTabBarInset } from '@/shared/navigation';

import { TripCard } from './TripCard';

interface TripListProps {
  trips: TripPlan[];
  onOpenMenu: (trip: TripPlan) => void;
}

export function TripList({ trips, onOpenMenu }: TripListProps): ReactElement {
  const navigation = useAppNavigation();
  const tabBarInset = useTabBarInset();

  async function openTrip(trip: TripPlan): Promise<void> {
    await openSavedTrip(trip.id);
    navigation.popTo('Tabs', { screen: 'Planner' });
  }

  return (
    <FlashList
      data={trips}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => (
        <TripCard trip={item} onOpen={() => openTrip(item)} onOpenMenu={() => onOpenMenu(item)} />
      )}
      // A card reads its cached results when it renders, so none renders ahead of the viewport.
      drawDistance={0}
      // The default would leave a newly saved trip hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: tabBarInset }}
    />
  );
}
