import type { Vehicle } from '@arrivolt/core';

import { isRequestOutdated, type TripResults } from '@/entities/trip';

type TripNotice = 'vehicleDeleted' | 'notPlanned' | 'outdated';

/** Returns why a trip needs a new plan, or null. `results` is undefined while it loads. */
export function getTripNotice(
  results: TripResults | null | undefined,
  vehicle: Vehicle | null
): TripNotice | null {
  if (vehicle === null) return 'vehicleDeleted';
  if (results === null) return 'notPlanned';
  if (results === undefined) return null;
  return isRequestOutdated(results.request, { ...results.request, vehicle }) ? 'outdated' : null;
}
