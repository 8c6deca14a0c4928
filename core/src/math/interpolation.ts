import sortedIndex from 'es-toolkit/compat/sortedIndex';

import { getItem } from './getItem';

/** Returns exactly `start` when `fraction` is 0, and exactly `end` when it is 1. */
export function interpolate(start: number, end: number, fraction: number): number {
  return fraction === 1 ? end : start + (end - start) * fraction;
}

/** The inverse of `interpolate`. Returns 0 when `start` equals `end`. */
export function getFraction(start: number, end: number, value: number): number {
  return start === end ? 0 : (value - start) / (end - start);
}

/** Returns the fractional index of `value` in `sortedValues`, clamped to the array's bounds. */
export function findFractionalIndex(sortedValues: readonly number[], value: number): number {
  const index = sortedIndex(sortedValues, value);
  if (index === 0) return 0;
  if (index === sortedValues.length) return index - 1;
  const fraction = getFraction(
    getItem(sortedValues, index - 1),
    getItem(sortedValues, index),
    value
  );
  return index - 1 + fraction;
}

/** Interpolates `getValue` between the two items on either side of `fractionalIndex`. */
export function interpolateItems<Item>(
  items: readonly Item[],
  fractionalIndex: number,
  getValue: (item: Item) => number
): number {
  return interpolate(
    getValue(getItem(items, Math.floor(fractionalIndex))),
    getValue(getItem(items, Math.ceil(fractionalIndex))),
    fractionalIndex % 1
  );
}
