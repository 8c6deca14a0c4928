import type { RouteLeg, RouteRequest } from '../api/planning';
import { createRoutePath, type RoutePath } from '../geometry/routePath';
import { MIN_MOTORWAY_SPEED_KMH } from '../schemas/vehicle';
import type { Waypoint } from '../schemas/waypoint';
import { runAbortable } from './abortable';
import type { ParsedPlanRequest, PlanContext } from './planRequest';

export interface DecodedLeg extends Pick<RouteLeg, 'distanceM' | 'durationS' | 'sections'> {
  path: RoutePath;
  /** Empty when the router has no elevation. */
  elevationsM: (number | null)[];
}

export interface DecodedRoute {
  polyline: string;
  waypoints: Waypoint[];
  legs: DecodedLeg[];
}

function mustAvoidHighways({ vehicle, avoidMotorways }: ParsedPlanRequest): boolean {
  return avoidMotorways || !vehicle.motorwayAllowed || vehicle.topSpeedKmh < MIN_MOTORWAY_SPEED_KMH;
}

function decodeLeg(leg: RouteLeg, topSpeedKmh: number): DecodedLeg {
  const minDurationS = (leg.distanceM * 3.6) / topSpeedKmh;
  return {
    path: createRoutePath(leg),
    distanceM: leg.distanceM,
    durationS: Math.max(leg.durationS, minDurationS),
    elevationsM: leg.elevationsM ?? [],
    sections: leg.sections,
  };
}

/** Every routing request of a plan is made here, so all of them have the same avoidance. */
export async function fetchDecodedRoutes(
  { waypoints, alternatives }: { waypoints: Waypoint[]; alternatives: boolean },
  { request, api, signal }: PlanContext
): Promise<DecodedRoute[]> {
  const { topSpeedKmh } = request.vehicle;
  const routeRequest: RouteRequest = {
    waypoints: waypoints.map(({ lat, lng }) => ({ lat, lng })),
    avoidHighways: mustAvoidHighways(request),
    alternatives,
    topSpeedKmh,
  };
  const routes = await runAbortable((options) => api.fetchRoutes(routeRequest, options), {
    signal,
  });
  return routes.map(({ polyline, legs }) => ({
    polyline,
    waypoints,
    legs: legs.map((leg) => decodeLeg(leg, topSpeedKmh)),
  }));
}
