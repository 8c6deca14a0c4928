/** Returns `[[a, b], [b, c]]` for `[a, b, c]`. */
export function getConsecutivePairs<Item extends object>(items: Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const nextItem = items[index + 1];
    return nextItem ? [[item, nextItem]] : [];
  });
}
