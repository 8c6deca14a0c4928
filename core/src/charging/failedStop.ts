import { ApiError } from '../api/apiError';
import { getBatteryStatus, STATUS_SEVERITY } from '../battery/routeStatus';
import { getDistanceM } from '../geometry/distance';
import { getItem } from '../math/getItem';
import type { RouteOption } from '../schemas/routeOption';
import type { Candidate } from './candidates';
import type { ChargingPlan } from './chargingPlan';
import { getStops } from './prediction';

/** Chargers this close to a failed stop mostly share its access road, and so its detour. */
const FAILED_STOP_RADIUS_M = 1000;

export function isUnroutableError(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.code === 'noRoute' || error.code === 'noRoadNearby');
}

/**
 * Returns the index of the first leg of `route` that arrives with a worse status than `plan`
 * predicted, or null. A predicted breach is due to a lack of chargers, which no retry can fix.
 */
export function findUnexpectedBreachIndex(
  route: RouteOption,
  plan: ChargingPlan,
  reservePct: number
): number | null {
  const getSeverity = (leg: { arrivalPct: number }): number =>
    STATUS_SEVERITY[getBatteryStatus(leg.arrivalPct, reservePct)];
  const legIndex = route.legs.findIndex(
    (leg, index) => getSeverity(leg) > getSeverity(getItem(plan.predictedLegs, index))
  );
  return legIndex === -1 ? null : legIndex;
}

/** Drops the candidates near the last stop up to the end of the failed leg, else near the first. */
export function dropFailedStop(
  candidates: readonly Candidate[],
  { predictedLegs }: ChargingPlan,
  failedLegIndex: number
): Candidate[] {
  const precedingStops = getStops(predictedLegs.slice(0, failedLegIndex + 1));
  const failedStop = precedingStops.at(-1) ?? getItem(getStops(predictedLegs), 0);
  return candidates.filter(
    ({ charger }) => getDistanceM(charger, failedStop.charger) > FAILED_STOP_RADIUS_M
  );
}
