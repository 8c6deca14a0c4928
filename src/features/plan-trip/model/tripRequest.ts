import type { Vehicle } from '@arrivolt/core';

import {
  getDraft,
  getDraftInputs,
  isRequestOutdated,
  type TripDraft,
  type TripRequest,
  useDraft,
  useResults,
} from '@/entities/trip';
import { getActiveVehicle, useActiveVehicle } from '@/entities/vehicle';

function createTripRequest(draft: TripDraft, vehicle: Vehicle | null): TripRequest | null {
  const inputs = getDraftInputs(draft);
  return inputs && vehicle && { ...inputs, vehicle };
}

/** Returns null until there is an active vehicle, an origin and a stop. */
export function getTripRequest(): TripRequest | null {
  return createTripRequest(getDraft(), getActiveVehicle());
}

export function useTripRequest(): TripRequest | null {
  return createTripRequest(useDraft(), useActiveVehicle());
}

export function useAreResultsOutdated(): boolean {
  const results = useResults();
  const request = useTripRequest();
  return results !== null && isRequestOutdated(results.request, request);
}
