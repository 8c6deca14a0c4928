import { getItem } from '../math/getItem';
import type { Leg, RouteOption, RouteStatus } from '../schemas/routeOption';
import type { Waypoint } from '../schemas/waypoint';

export const STATUS_SEVERITY: Record<RouteStatus, number> = {
  ok: 0,
  belowReserve: 1,
  unreachable: 2,
};

export interface Breach {
  legIndex: number;
  /** The waypoint at the end of the leg. */
  waypoint: Waypoint;
  arrivalPct: number;
}

export function getBatteryStatus(batteryPct: number, reservePct: number): RouteStatus {
  if (batteryPct < 0) return 'unreachable';
  return batteryPct < reservePct ? 'belowReserve' : 'ok';
}

export function getMinimumArrivalPct(legs: readonly Pick<Leg, 'arrivalPct'>[]): number {
  return Math.min(...legs.map((leg) => leg.arrivalPct));
}

export function getRouteStatus(legs: readonly Leg[], reservePct: number): RouteStatus {
  return getBatteryStatus(getMinimumArrivalPct(legs), reservePct);
}

/** Returns the first arrival below `thresholdPct`, or null if there is none. */
export function findFirstBreach(route: RouteOption, thresholdPct: number): Breach | null {
  const legIndex = route.legs.findIndex((leg) => leg.arrivalPct < thresholdPct);
  if (legIndex === -1) return null;
  return {
    legIndex,
    waypoint: getItem(route.waypoints, legIndex + 1),
    arrivalPct: getItem(route.legs, legIndex).arrivalPct,
  };
}
