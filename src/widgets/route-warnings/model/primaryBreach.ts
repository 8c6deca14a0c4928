import { type Breach, findFirstBreach, type RouteOption } from '@arrivolt/core';

/** Returns the first stop out of range, else the first one below `reservePct`, else null. */
export function findPrimaryBreach(route: RouteOption, reservePct: number): Breach | null {
  return findFirstBreach(route, 0) ?? findFirstBreach(route, reservePct);
}
