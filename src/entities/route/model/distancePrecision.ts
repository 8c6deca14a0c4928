const MIN_WHOLE_DISTANCE_M = 10_000;

/** Returns the precision of a distance in a tab, a list row, a headline or an axis label. */
export function getCompactFractionDigits(distanceM: number): 0 | 1 {
  return distanceM < MIN_WHOLE_DISTANCE_M ? 1 : 0;
}
