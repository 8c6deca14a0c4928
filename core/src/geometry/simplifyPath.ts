import simplify from 'simplify-js';

import { getItem } from '../math/getItem';
import type { Coordinate } from '../schemas/place';
import { createRuler } from './ruler';

/** Returns a subset of `coordinates` whose line stays within `toleranceM` of every vertex. */
export function simplifyPath(coordinates: readonly Coordinate[], toleranceM: number): Coordinate[] {
  if (coordinates.length === 0) return [];
  const ruler = createRuler(coordinates);
  const longitudeDegreeM = ruler.distance([0, 0], [1, 0]);
  const latitudeDegreeM = ruler.distance([0, 0], [0, 1]);
  const points = coordinates.map(({ lat, lng }) => ({
    x: lng * longitudeDegreeM,
    y: lat * latitudeDegreeM,
  }));
  const keptPoints = new Set(simplify(points, toleranceM, true));
  return coordinates.filter((_, index) => keptPoints.has(getItem(points, index)));
}
