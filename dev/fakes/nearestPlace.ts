import { type Coordinate, getDistanceM } from '@arrivolt/core';

import { type DemoPlace, demoRegion } from '../demo-region';

/** Covers every point of the demo region's roads. */
const MAX_SNAP_DISTANCE_M = 10_000;

/** Returns null outside the demo region. */
export function findNearestPlace(point: Coordinate): DemoPlace | null {
  const [nearestPlace] = demoRegion.places
    .filter((place) => getDistanceM(point, place) <= MAX_SNAP_DISTANCE_M)
    .sort((a, b) => getDistanceM(point, a) - getDistanceM(point, b));
  return nearestPlace ?? null;
}
