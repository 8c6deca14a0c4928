import type { TripPlan } from '@arrivolt/core';
import { useQuery } from '@tanstack/react-query';
import { differenceBy } from 'es-toolkit/array/differenceBy';

import { queryClient } from '@/shared/api';
import { createStoredValue, type StoredValue } from '@/shared/storage';

import { isRequestForTrip } from './inputComparison';
import { tripCollection } from './savedTrips';
import { type StoredTripResults, type TripResults, tripResultsSchema } from './tripResults';

const QUERY_KEY_PREFIX = 'cachedResults';
/** Bounds the memory that scrolling through hundreds of trips can take. */
const UNUSED_RESULTS_LIFETIME_MS = 30_000;

function getStoredResults(tripId: string): StoredValue<TripResults, StoredTripResults> {
  return createStoredValue({ key: `results/${tripId}`, version: 1, schema: tripResultsSchema });
}

/** Drops the results, and resolves to null, if a synced edit has changed the inputs of `trip`. */
export async function readCachedResults(trip: TripPlan): Promise<TripResults | null> {
  const storedResults = getStoredResults(trip.id);
  const results = await storedResults.read();
  if (results === null) return null;
  if (!isRequestForTrip(results.request, trip)) {
    // If `trip` was saved again during the read, the key now holds its new results.
    if (tripCollection.getRecord(trip.id) === trip) await storedResults.remove();
    return null;
  }
  const { selectedRouteIndex } = trip;
  return selectedRouteIndex < results.routes.length ? { ...results, selectedRouteIndex } : results;
}

/** Ignores results that were planned for other inputs than those of `trip`. */
export async function writeCachedResults(
  trip: Omit<TripPlan, 'updatedAt'>,
  results: TripResults
): Promise<boolean> {
  if (!isRequestForTrip(results.request, trip)) return true;
  const isWritten = await getStoredResults(trip.id).write(tripResultsSchema.encode(results));
  void queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX, trip.id] });
  return isWritten;
}

/** Returns undefined while the results load, and null when the trip has none on this phone. */
export function useCachedResults(trip: TripPlan): TripResults | null | undefined {
  return useQuery({
    queryKey: [QUERY_KEY_PREFIX, trip.id, trip.updatedAt],
    queryFn: () => readCachedResults(trip),
    staleTime: Infinity,
    gcTime: UNUSED_RESULTS_LIFETIME_MS,
  }).data;
}

// Covers the deletions that sync applies as well as the rider's own.
tripCollection.store.subscribe((state, previousState) => {
  const isLoaded = state !== tripCollection.store.getInitialState();
  if (!isLoaded) return;
  const deletedTrips = differenceBy(previousState.records, state.records, (trip) => trip.id);
  for (const trip of deletedTrips) void getStoredResults(trip.id).remove();
});
