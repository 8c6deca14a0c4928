import { type RouteOption, summarizeRoute } from '@arrivolt/core';

const MIN_WHOLE_DISTANCE_M = 10_000;

/** Returns 0 for an unreachable route, whatever a charging stop beyond the empty point would add. */
export function getDisplayedArrivalPct(route: RouteOption): number {
  return route.status === 'unreachable' ? 0 : summarizeRoute(route).arrivalPct;
}

/** Returns the precision of a distance in a tab, a headline or an axis label. */
export function getCompactFractionDigits(distanceM: number): 0 | 1 {
  return distanceM < MIN_WHOLE_DISTANCE_M ? 1 : 0;
}
