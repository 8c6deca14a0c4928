import { useSyncExternalStore } from 'react';

import type { TripResults } from '@/entities/trip';

/** A rider who plans to leave now still needs some minutes to set off. */
const DEPARTURE_TOLERANCE_MS = 15 * 60_000;
const CLOCK_INTERVAL_MS = 60_000;

/** Returns the departure for which the clock times and the weather of `results` hold. */
export function getDepartureMs({ request, plannedAt }: TripResults): number {
  return Date.parse(request.departureAt ?? plannedAt);
}

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useHasDeparturePassed(results: TripResults): boolean {
  return useSyncExternalStore(
    subscribeToClock,
    () => Date.now() - getDepartureMs(results) > DEPARTURE_TOLERANCE_MS
  );
}
