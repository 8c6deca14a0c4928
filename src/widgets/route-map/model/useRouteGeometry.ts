import { type Coordinate, decodePolyline, type RouteOption } from '@arrivolt/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type Bounds, getBounds } from '@/shared/map';

interface RouteGeometry {
  /** The coordinates of each route. */
  paths: Coordinate[][];
  /** Covers every route and waypoint, so that selecting another route does not move the map. */
  bounds: Bounds | null;
}

function getPolylines(routes: readonly RouteOption[]): string[] {
  return routes.map(({ polyline }) => polyline);
}

function getCorners(bounds: Bounds | null): Coordinate[] {
  if (!bounds) return [];
  return [
    { lat: bounds.north, lng: bounds.west },
    { lat: bounds.south, lng: bounds.east },
  ];
}

/** `paths` keeps its identity until a polyline changes. */
export function useRouteGeometry(
  routes: readonly RouteOption[],
  waypoints: readonly Coordinate[]
): RouteGeometry {
  const getStablePolylines = useShallow(getPolylines);
  const polylines = getStablePolylines(routes);
  const paths = useMemo(() => polylines.map((polyline) => decodePolyline(polyline)), [polylines]);
  const corners = useMemo(() => getCorners(getBounds(paths.flat())), [paths]);
  return { paths, bounds: getBounds([...corners, ...waypoints]) };
}
