import { ApiError, type Coordinate, type RouteRequest } from '@arrivolt/core';

import { getConsecutivePairs } from '../../functions/src/providers/consecutivePairs';
import { createNoRoadError } from '../../functions/src/providers/noRoadError';
import type { RoutingProvider } from '../../functions/src/providers/providers';
import { assembleRoutes, type LegAlternatives } from '../../functions/src/providers/routeAssembly';
import type { DemoPlace } from '../demo-region';
import { createLeg, type Segment } from './legGeometry';
import { findNearestPlace } from './nearestPlace';
import { findPaths } from './roadGraph';

const LOCAL_SPEED_KMH = 30;

/** A straight, level street between two points that belong to `place`. */
function createLocalSegment(place: DemoPlace, from: Coordinate, to: Coordinate): Segment {
  return {
    coordinates: [from, to],
    speedKmh: LOCAL_SPEED_KMH,
    startElevationM: place.elevationM,
    endElevationM: place.elevationM,
  };
}

function findLegAlternatives(
  [from, to]: [Coordinate, Coordinate],
  legIndex: number,
  request: RouteRequest
): LegAlternatives {
  const fromPlace = findNearestPlace(from);
  const toPlace = findNearestPlace(to);
  if (!fromPlace) throw createNoRoadError(legIndex, 'start');
  if (!toPlace) throw createNoRoadError(legIndex, 'end');
  if (fromPlace === toPlace) {
    return [createLeg([createLocalSegment(fromPlace, from, to)], request.topSpeedKmh)];
  }

  const firstSegment = createLocalSegment(fromPlace, from, fromPlace);
  const lastSegment = createLocalSegment(toPlace, toPlace, to);
  const [firstLeg, ...otherLegs] = findPaths(fromPlace, toPlace, request).map((path) =>
    createLeg([firstSegment, ...path, lastSegment], request.topSpeedKmh)
  );
  if (!firstLeg) throw new ApiError('noRoute', `Leg ${legIndex} has no path`, { legIndex });
  return [firstLeg, ...otherLegs];
}

export const fakeRoutingProvider: RoutingProvider = {
  async fetchRoutes(request) {
    return assembleRoutes(
      getConsecutivePairs(request.waypoints).map((endpoints, legIndex) =>
        findLegAlternatives(endpoints, legIndex, request)
      )
    );
  },

  async fetchElevations({ points }) {
    return points.map((point) => findNearestPlace(point)?.elevationM ?? null);
  },
};
