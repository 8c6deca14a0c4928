import { type Coordinate, type GeocodeRequest, MAX_QUERY_LENGTH, type Place } from '@arrivolt/core';
import { keepPreviousData, useIsFetching, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise/delay';

import { usePreferences } from '@/entities/preferences';
import { useDependencies } from '@/shared/dependencies';

interface PlaceSearch {
  /** While `isLoading`, these are the results of the previous query. */
  results: Place[];
  isLoading: boolean;
  hasFailed: boolean;
  retrySearch: () => void;
}

const QUERY_KEY_PREFIX = 'placeSearch';
const DEBOUNCE_MS = 300;
const STALE_TIME_MS = 5 * 60_000;

export function usePlaceSearch(query: string, origin: Coordinate | null): PlaceSearch {
  const { api } = useDependencies();
  const { language } = usePreferences();
  const request: GeocodeRequest = {
    query: query.slice(0, MAX_QUERY_LENGTH),
    language,
    locationBias: origin && { lat: origin.lat, lng: origin.lng },
  };
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: [QUERY_KEY_PREFIX, request],
    queryFn: async ({ signal }) => {
      // The next keystroke changes the key and aborts `signal`, which makes this delay a debounce.
      await delay(DEBOUNCE_MS, { signal });
      return api.searchPlaces(request, { signal });
    },
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
  return {
    results: data ?? [],
    isLoading: isFetching,
    hasFailed: isError && !isFetching,
    retrySearch: () => void refetch(),
  };
}

export function useIsSearching(): boolean {
  return useIsFetching({ queryKey: [QUERY_KEY_PREFIX] }) > 0;
}
