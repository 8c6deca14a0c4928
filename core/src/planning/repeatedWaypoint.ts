import { getDistanceM } from '../geometry/distance';
import { getItem } from '../math/getItem';
import type { Coordinate } from '../schemas/place';

/** Covers one position given with different precision, such as a search result and pasted text. */
const IDENTICAL_POSITION_TOLERANCE_M = 10;

/** Returns the index of the first coordinate that repeats the one before it, or null. */
export function findRepeatedWaypointIndex(coordinates: readonly Coordinate[]): number | null {
  const repeatedIndex = coordinates.findIndex(
    (coordinate, index) =>
      index > 0 &&
      getDistanceM(getItem(coordinates, index - 1), coordinate) < IDENTICAL_POSITION_TOLERANCE_M
  );
  return repeatedIndex === -1 ? null : repeatedIndex;
}
