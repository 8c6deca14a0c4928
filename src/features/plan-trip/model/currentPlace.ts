import { ApiError, type Coordinate, type GeocodingApi, type Place } from '@arrivolt/core';
import { useMutation } from '@tanstack/react-query';
import pTimeout from 'p-timeout';

import { getPreferences } from '@/entities/preferences';
import { type AppDependencies, useDependencies } from '@/shared/dependencies';

export type LocationFailure = 'denied' | 'unavailable';
type CurrentPlaceResult = { status: 'found'; place: Place } | { status: LocationFailure };

interface CurrentPlaceLookup {
  isLocating: boolean;
  /** Asks for the location permission if the rider has not answered yet. */
  findCurrentPlace: () => Promise<CurrentPlaceResult>;
}

const PLACE_NAME_TIMEOUT_MS = 5000;

async function fetchNearestPlace(position: Coordinate, api: GeocodingApi): Promise<Place | null> {
  const { language } = getPreferences();
  try {
    return await pTimeout(api.fetchNearestPlace({ ...position, language }), {
      milliseconds: PLACE_NAME_TIMEOUT_MS,
      fallback: () => null,
    });
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

/** The place has the phone's exact position. Its label is the coordinates if it has no name. */
async function fetchCurrentPlace({ location, api }: AppDependencies): Promise<CurrentPlaceResult> {
  const isGranted =
    (await location.getPermission()) === 'granted' ||
    (await location.requestPermission()) === 'granted';
  if (!isGranted) return { status: 'denied' };

  const position = await location.getPosition();
  if (position === null) return { status: 'unavailable' };

  const nearestPlace = await fetchNearestPlace(position, api);
  const label = nearestPlace?.label ?? `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`;
  return { status: 'found', place: { ...nearestPlace, ...position, label } };
}

export function useCurrentPlace(): CurrentPlaceLookup {
  const dependencies = useDependencies();
  const { isPending, mutateAsync } = useMutation({
    mutationFn: () => fetchCurrentPlace(dependencies),
  });
  return { isLocating: isPending, findCurrentPlace: mutateAsync };
}
