import { DEFAULT_CHARGE_TARGET_PCT } from '../battery/stateOfCharge';
import { addMissingElevations } from '../conditions/missingElevations';
import { getItem } from '../math/getItem';
import { fetchDecodedRoutes } from '../planning/decodedRoute';
import type { PlanContext } from '../planning/planRequest';
import { estimateRoute, type RouteEstimate } from '../planning/routeEstimate';
import type { RouteOption } from '../schemas/routeOption';
import type { Waypoint } from '../schemas/waypoint';
import type { Candidate } from './candidates';
import type { ChargingPlan } from './chargingPlan';

function createChargingWaypoint({ charger, legIndex }: Candidate): Omit<Waypoint, 'order'> {
  return {
    ...charger,
    // A charger is used at most once a leg, so this id is unique and is the same in every plan.
    id: `charge-${legIndex}-${charger.id}`,
    chargerId: charger.id,
    kind: 'charge',
    chargeTargetPct: DEFAULT_CHARGE_TARGET_PCT,
  };
}

function insertChargingWaypoints(waypoints: readonly Waypoint[], plan: ChargingPlan): Waypoint[] {
  const legEnds = plan.predictedLegs.map(({ stop, legIndex }) =>
    stop ? createChargingWaypoint(stop) : getItem(waypoints, legIndex + 1)
  );
  return [getItem(waypoints, 0), ...legEnds].map((waypoint, order) => ({ ...waypoint, order }));
}

/** Routes through all stops of `plan` in one request, and estimates the resulting route. */
export async function fetchChargingRoute(
  direct: RouteEstimate,
  plan: ChargingPlan,
  context: PlanContext
): Promise<RouteOption> {
  const waypoints = insertChargingWaypoints(direct.option.waypoints, plan);
  const routes = await fetchDecodedRoutes({ waypoints, alternatives: false }, context);
  const route = getItem(await addMissingElevations(routes, context), 0);
  // Each leg reuses the samples of the leg that it is part of, because on a return trip the
  // nearest sample overall can belong to the other direction and so to another hour.
  const weather = plan.predictedLegs.map(
    ({ legIndex }) => getItem(direct.legModels, legIndex).weatherSamples
  );
  return estimateRoute(route, weather, context.request).option;
}
