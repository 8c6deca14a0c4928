import { type RefObject, useRef } from 'react';
import type { FlatListProps } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

interface EdgeScrolling<Item> {
  trackVisibleRows: FlatListProps<Item>['onViewableItemsChanged'];
  /** Scrolls the next row into view when the row at `index` is at an edge of the viewport. */
  revealAdjacentRow: (index: number) => void;
}

export function useEdgeScrolling<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  rowCount: number
): EdgeScrolling<Item> {
  const visibleIndexesRef = useRef<number[]>([]);
  return {
    trackVisibleRows({ viewableItems }) {
      visibleIndexesRef.current = viewableItems.flatMap(({ index }) => index ?? []);
    },
    revealAdjacentRow(index) {
      // These two rows can be only partly visible.
      const firstIndex = Math.min(...visibleIndexesRef.current, index);
      const lastIndex = Math.max(...visibleIndexesRef.current, index);
      if (firstIndex > 0 && index - 1 <= firstIndex) {
        listRef.current?.scrollToIndex({ index: index - 1, viewPosition: 0 });
      } else if (lastIndex < rowCount - 1 && index + 1 >= lastIndex) {
        listRef.current?.scrollToIndex({ index: index + 1, viewPosition: 1 });
      }
    },
  };
}
