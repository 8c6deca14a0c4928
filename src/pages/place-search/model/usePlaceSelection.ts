import type { Place } from '@arrivolt/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  addRecentPlace,
  addStop,
  replaceStop,
  setOrigin,
  type WaypointError,
} from '@/entities/trip';
import { type LocationFailure, useCurrentPlace } from '@/features/plan-trip';
import { type PlaceTarget, useAppNavigation } from '@/shared/navigation';

interface PlaceSelection {
  waypointError: WaypointError | null;
  locationFailure: LocationFailure | null;
  isLocating: boolean;
  selectPlace: (place: Place) => void;
  selectCurrentPlace: () => Promise<void>;
  clearErrors: () => void;
}

function assignPlace(
  target: PlaceTarget,
  place: Place,
  isCurrentLocation: boolean
): WaypointError | null {
  switch (target.kind) {
    case 'origin':
      return setOrigin(place, { isCurrentLocation });
    case 'newStop':
      return addStop(place);
    case 'stop':
      return replaceStop(target.stopId, place);
  }
}

/** Puts the selected place into the draft and returns to Planner, unless the draft rejects it. */
export function usePlaceSelection(target: PlaceTarget): PlaceSelection {
  const navigation = useAppNavigation();
  const { isLocating, findCurrentPlace } = useCurrentPlace();
  const [waypointError, setWaypointError] = useState<WaypointError | null>(null);
  const [locationFailure, setLocationFailure] = useState<LocationFailure | null>(null);

  function clearErrors(): void {
    setWaypointError(null);
    setLocationFailure(null);
  }

  function selectPlace(place: Place, { isCurrentLocation = false } = {}): void {
    // Ignores a second tap, and a position that arrives after the rider has left.
    if (!navigation.isFocused()) return;
    const error = assignPlace(target, place, isCurrentLocation);
    setWaypointError(error);
    if (error) return;
    if (!isCurrentLocation) void addRecentPlace(place);
    Keyboard.dismiss();
    navigation.popTo('Tabs', { screen: 'Planner' });
  }

  async function selectCurrentPlace(): Promise<void> {
    clearErrors();
    const result = await findCurrentPlace();
    if (result.status === 'found') selectPlace(result.place, { isCurrentLocation: true });
    else setLocationFailure(result.status);
  }

  return {
    waypointError,
    locationFailure,
    isLocating,
    selectPlace,
    selectCurrentPlace,
    clearErrors,
  };
}
