/** Returns `items[index]` for an `index` that the caller's invariant keeps in range. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be in [0, ${items.length}), received ${index}`);
  }
  return item;
}

export function getLastItem<Item>(items: readonly Item[]): Item {
  return getItem(items, items.length - 1);
}
