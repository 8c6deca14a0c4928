import { type RouteOption, summarizeRoute } from '@arrivolt/core';

/** Returns 0 for an unreachable route, whatever a charging stop beyond the empty point would add. */
export function getDisplayedArrivalPct(route: RouteOption): number {
  return route.status === 'unreachable' ? 0 : summarizeRoute(route).arrivalPct;
}
