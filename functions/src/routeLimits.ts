import {
  ApiError,
  getDistanceM,
  MAX_LEG_DISTANCE_M,
  MAX_TRIP_DISTANCE_M,
  type PlanningApi,
} from '@arrivolt/core';

import { getConsecutivePairs } from './providers/consecutivePairs';

type FetchRoutes = PlanningApi['fetchRoutes'];

function assertDistanceLimits(legDistancesM: number[]): void {
  let tripDistanceM = 0;
  for (const [legIndex, legDistanceM] of legDistancesM.entries()) {
    tripDistanceM += legDistanceM;
    if (legDistanceM > MAX_LEG_DISTANCE_M || tripDistanceM > MAX_TRIP_DISTANCE_M) {
      throw new ApiError(
        'routeTooLong',
        `A leg must be at most ${MAX_LEG_DISTANCE_M} m, and a trip ${MAX_TRIP_DISTANCE_M} m`,
        { legIndex }
      );
    }
  }
}

/** Checks the straight lines, which spares the router, and then the first route's roads. */
export function limitRouteDistance(fetchRoutes: FetchRoutes): FetchRoutes {
  return async (request) => {
    const endpointPairs = getConsecutivePairs(request.waypoints);
    assertDistanceLimits(endpointPairs.map(([from, to]) => getDistanceM(from, to)));

    const routes = await fetchRoutes(request);
    assertDistanceLimits(routes[0]?.legs.map((leg) => leg.distanceM) ?? []);
    return routes;
  };
}
