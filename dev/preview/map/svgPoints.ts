import type { Coordinate } from '@arrivolt/core';

import type { Viewport } from '@/shared/map';

/** Returns the `points` attribute of an SVG polyline or polygon. */
export function formatSvgPoints(coordinates: Coordinate[], { getScreenPoint }: Viewport): string {
  return coordinates
    .map(getScreenPoint)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}
