import { type Place, placeSchema } from '@arrivolt/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { queryClient } from '@/shared/api';
import { createStoredValue } from '@/shared/storage';

import { prependRecentPlace } from './placeLists';

const storedPlaces = createStoredValue({
  key: 'recentPlaces',
  version: 1,
  schema: z.array(placeSchema),
});

const recentPlacesQuery = queryOptions({
  queryKey: ['recentPlaces'],
  queryFn: async () => (await storedPlaces.read()) ?? [],
  staleTime: Infinity,
});

async function saveRecentPlaces(places: Place[]): Promise<void> {
  queryClient.setQueryData(recentPlacesQuery.queryKey, places);
  await storedPlaces.write(places);
}

/** Returns the newest place first, or undefined while the stored list loads. */
export function useRecentPlaces(): Place[] | undefined {
  return useQuery(recentPlacesQuery).data;
}

export async function addRecentPlace(place: Place): Promise<void> {
  const places = await queryClient.ensureQueryData(recentPlacesQuery);
  await saveRecentPlaces(prependRecentPlace(places, place));
}

export function clearRecentPlaces(): Promise<void> {
  return saveRecentPlaces([]);
}
