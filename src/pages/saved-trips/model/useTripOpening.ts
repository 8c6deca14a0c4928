import type { TripPlan } from '@arrivolt/core';
import { useState } from 'react';

import { getDraft, getTrip, hasUnsavedStops } from '@/entities/trip';
import { openSavedTrip } from '@/features/plan-trip';
import { useAppNavigation } from '@/shared/navigation';

interface TripOpening {
  /** The trip that waits for the rider's confirmation, because it would replace unsaved stops. */
  pendingTrip: TripPlan | null;
  /** Opens `trip` in Planner, or makes it `pendingTrip`. */
  requestTrip: (trip: TripPlan) => void;
  openTrip: (trip: TripPlan) => Promise<void>;
  cancelRequest: () => void;
}

export function useTripOpening(): TripOpening {
  const navigation = useAppNavigation();
  const [pendingTrip, setPendingTrip] = useState<TripPlan | null>(null);

  async function openTrip(trip: TripPlan): Promise<void> {
    setPendingTrip(null);
    await openSavedTrip(trip.id);
    navigation.popTo('Tabs', { screen: 'Planner' });
  }

  function requestTrip(trip: TripPlan): void {
    const draft = getDraft();
    if (hasUnsavedStops(draft, getTrip(draft.tripId))) setPendingTrip(trip);
    else void openTrip(trip);
  }

  return { pendingTrip, requestTrip, openTrip, cancelRequest: () => setPendingTrip(null) };
}
