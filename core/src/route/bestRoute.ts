import { sortBy } from 'es-toolkit/array/sortBy';

import { STATUS_SEVERITY } from '../battery/routeStatus';
import { getItem } from '../math/getItem';
import type { RouteOption } from '../schemas/routeOption';
import { summarizeRoute } from './routeSummary';

/** Prefers the best status, then the shortest total time, then the router's order. */
export function selectBestRouteIndex(routes: readonly RouteOption[]): number {
  const rankedRoutes = sortBy(routes, [
    (route) => STATUS_SEVERITY[route.status],
    (route) => summarizeRoute(route).totalDurationS,
  ]);
  return getItem(rankedRoutes, 0).index;
}
