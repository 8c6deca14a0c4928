import type { Place } from '@arrivolt/core';
import { useMutation } from '@tanstack/react-query';

import { getPreferences } from '@/entities/preferences';
import { fetchPlaceAt } from '@/shared/api';
import { type AppDependencies, useDependencies } from '@/shared/dependencies';

export type LocationFailure = 'denied' | 'unavailable';
type CurrentPlaceResult = { status: 'found'; place: Place } | { status: LocationFailure };

interface CurrentPlaceLookup {
  isLocating: boolean;
  /** Asks for the location permission if the rider has not answered yet. */
  findCurrentPlace: () => Promise<CurrentPlaceResult>;
}

async function fetchCurrentPlace({ location, api }: AppDependencies): Promise<CurrentPlaceResult> {
  const isGranted =
    (await location.getPermission()) === 'granted' ||
    (await location.requestPermission()) === 'granted';
  if (!isGranted) return { status: 'denied' };

  const position = await location.getPosition();
  if (position === null) return { status: 'unavailable' };

  const { language } = getPreferences();
  return { status: 'found', place: await fetchPlaceAt({ ...position, language }, api) };
}

export function useCurrentPlace(): CurrentPlaceLookup {
  const dependencies = useDependencies();
  const { isPending, mutateAsync } = useMutation({
    mutationFn: () => fetchCurrentPlace(dependencies),
  });
  return { isLocating: isPending, findCurrentPlace: mutateAsync };
}
