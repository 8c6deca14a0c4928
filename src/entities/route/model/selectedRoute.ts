import type { RouteOption } from '@arrivolt/core';

interface RouteSelection {
  routes: readonly RouteOption[];
  selectedRouteIndex: number;
}

export function getSelectedRoute({ routes, selectedRouteIndex }: RouteSelection): RouteOption {
  const route = routes[selectedRouteIndex];
  if (!route) {
    throw new RangeError(
      `selectedRouteIndex must be below ${routes.length}, received ${selectedRouteIndex}`
    );
  }
  return route;
}
