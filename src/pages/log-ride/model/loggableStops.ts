import { getLoggableLegCount, type RouteOption, type Waypoint } from '@arrivolt/core';
import { zip } from 'es-toolkit/array/zip';
import { sumBy } from 'es-toolkit/math/sumBy';

interface LoggableStop {
  waypoint: Waypoint;
  /** Measured from the origin. */
  distanceM: number;
  arrivalPct: number;
}

/** Returns the waypoints that are reached before any charging, indexed like their legs. */
export function getLoggableStops(route: RouteOption): LoggableStop[] {
  return zip(route.legs, route.waypoints.slice(1))
    .slice(0, getLoggableLegCount(route))
    .map(([{ arrivalPct }, waypoint], legIndex) => ({
      waypoint,
      distanceM: sumBy(route.legs.slice(0, legIndex + 1), (leg) => leg.distanceM),
      arrivalPct,
    }));
}
