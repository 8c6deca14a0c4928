import type { NumberRange } from '../schemas/range';

/**
 * Returns the lowest integer in the range that satisfies `predicate`, or null if none does.
 * `predicate` must be monotonic: once true, it is true for every higher integer.
 */
export function findLowestInteger(
  { min, max }: NumberRange,
  predicate: (value: number) => boolean
): number | null {
  if (!predicate(max)) return null;
  let low = min;
  let high = max;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
