import getHaversineDistanceM from 'haversine-distance';

import type { Coordinate } from '../schemas/place';

/** Returns the great-circle distance. */
export function getDistanceM(start: Coordinate, end: Coordinate): number {
  return getHaversineDistanceM(start, end);
}
