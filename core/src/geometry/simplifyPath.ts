import simplify from 'simplify-js';

import { getItem } from '../math/getItem';
import type { Coordinate } from '../schemas/place';
import { createProjection } from './projection';

/** Returns a subset of `coordinates` whose line stays within `toleranceM` of every vertex. */
export function simplifyPath(coordinates: readonly Coordinate[], toleranceM: number): Coordinate[] {
  if (coordinates.length === 0) return [];
  const points = coordinates.map(createProjection(coordinates).projectCoordinate);
  const keptPoints = new Set(simplify(points, toleranceM, true));
  return coordinates.filter((_, index) => keptPoints.has(getItem(points, index)));
}
