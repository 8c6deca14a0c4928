import { maxBy } from 'es-toolkit/array/maxBy';

import { getMinimumArrivalPct } from '../battery/routeStatus';
import type { PlanContext } from '../planning/planRequest';
import type { RouteEstimate } from '../planning/routeEstimate';
import type { Charger } from '../schemas/charger';
import type { RouteOption } from '../schemas/routeOption';
import { locateCandidates } from './candidates';
import { createChargingPlan } from './chargingPlan';
import { fetchChargingRoute } from './chargingRoute';
import { dropFailedStop, findUnexpectedBreachIndex, isUnroutableError } from './failedStop';
import { getStops } from './prediction';

const MAX_RETRY_COUNT = 3;

/** The direct route wins only if the detours of every attempt cost more than their stops add. */
function selectBestAttempt(attempts: readonly RouteOption[], direct: RouteEstimate): RouteOption {
  const directRoute: RouteOption = { ...direct.option, chargingStatus: 'notFound' };
  const routes = [...attempts, directRoute];
  return maxBy(routes, (route) => getMinimumArrivalPct(route.legs)) ?? directRoute;
}

function markRequestFailed(route: RouteOption): RouteOption {
  return { ...route, chargingStatus: 'requestFailed', nearbyConnectors: [] };
}

/**
 * Returns the best route through charging stops for `direct`, which breaches the reserve.
 * `chargers` is null after a failed lookup. A failed request gives `requestFailed`, not an error.
 */
export async function addChargingStops(
  direct: RouteEstimate,
  chargers: readonly Charger[] | null,
  context: PlanContext
): Promise<RouteOption> {
  if (chargers === null) return markRequestFailed(direct.option);
  const { request } = context;
  const attempts: RouteOption[] = [];
  let candidates = locateCandidates(chargers, direct.legModels, request.vehicle);

  for (let retryCount = 0; retryCount <= MAX_RETRY_COUNT; retryCount += 1) {
    const plan = createChargingPlan(direct.option.legs, candidates, request);
    const { predictedLegs, ...outcome } = plan;
    if (getStops(predictedLegs).length === 0) {
      attempts.push({ ...direct.option, ...outcome });
      break;
    }

    let route: RouteOption;
    try {
      route = await fetchChargingRoute(direct, plan, context);
    } catch (error) {
      if (!isUnroutableError(error)) return markRequestFailed(selectBestAttempt(attempts, direct));
      candidates = dropFailedStop(candidates, plan, error.legIndex ?? 0);
      continue;
    }
    if (route.status === 'ok') return { ...route, chargingStatus: 'added' };

    attempts.push({ ...route, ...outcome });
    const breachIndex = findUnexpectedBreachIndex(route, plan, request.reservePct);
    if (breachIndex === null) break;
    candidates = dropFailedStop(candidates, plan, breachIndex);
  }

  return attempts.length > 0
    ? selectBestAttempt(attempts, direct)
    : markRequestFailed(direct.option);
}
