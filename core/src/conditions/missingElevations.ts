import { range } from 'es-toolkit/math/range';

import { ApiError } from '../api/apiError';
import { ELEVATION_INTERVAL_M } from '../api/planning';
import { runAbortable } from '../planning/abortable';
import type { DecodedLeg, DecodedRoute } from '../planning/decodedRoute';
import type { PlanContext } from '../planning/planRequest';
import type { Coordinate } from '../schemas/place';

function hasElevation(leg: DecodedLeg): boolean {
  return leg.elevationsM.some((elevationM) => elevationM !== null);
}

function getSampleCount(leg: DecodedLeg): number {
  return Math.ceil(leg.distanceM / ELEVATION_INTERVAL_M) + 1;
}

function getSamplePoints(leg: DecodedLeg): Coordinate[] {
  return range(getSampleCount(leg)).map((index) =>
    leg.path.getCoordinateAt(index * ELEVATION_INTERVAL_M)
  );
}

/**
 * Gives terrain elevation to each leg that has none from the router, in one request. Rejects if a
 * leg still has none, because a pass that is counted as flat strands the rider.
 */
export async function addMissingElevations(
  routes: DecodedRoute[],
  { api, signal }: PlanContext
): Promise<DecodedRoute[]> {
  const points = routes
    .flatMap((route) => route.legs)
    .filter((leg) => !hasElevation(leg))
    .flatMap(getSamplePoints);
  if (points.length === 0) return routes;

  const elevationsM = await runAbortable((options) => api.fetchElevations({ points }, options), {
    signal,
  });
  const unassignedElevationsM = [...elevationsM];

  function completeLeg(leg: DecodedLeg, legIndex: number): DecodedLeg {
    if (hasElevation(leg)) return leg;
    const completedLeg = {
      ...leg,
      elevationsM: unassignedElevationsM.splice(0, getSampleCount(leg)),
    };
    if (hasElevation(completedLeg)) return completedLeg;
    throw new ApiError('upstreamError', `No elevation is available for legs[${legIndex}]`);
  }

  return routes.map((route) => ({ ...route, legs: route.legs.map(completeLeg) }));
}
