import { zip } from 'es-toolkit/array';

/** Returns `[[a, b], [b, c]]` for `[a, b, c]`. */
export function getConsecutivePairs<Item>(items: Item[]): [Item, Item][] {
  return zip(items.slice(0, -1), items.slice(1));
}
