import { type Coordinate, getDistanceM } from '@arrivolt/core';
import { minBy } from 'es-toolkit/array';

import { type DemoPlace, demoRegion } from '../demo-region';

/** Covers every point of the demo region's roads. */
const MAX_SNAP_DISTANCE_M = 10_000;

/** Returns null outside the demo region. */
export function findNearestPlace(point: Coordinate): DemoPlace | null {
  const place = minBy(demoRegion.places, (candidate) => getDistanceM(point, candidate));
  return place && getDistanceM(point, place) <= MAX_SNAP_DISTANCE_M ? place : null;
}
