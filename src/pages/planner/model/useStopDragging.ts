import type { Waypoint } from '@arrivolt/core';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { type RefObject, useMemo, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { useDraftField } from '@/entities/trip';

import { reorderStop } from './stopActions';
import { useEdgeScrolling } from './useEdgeScrolling';

/** Ends the drop animation once its movement is no longer visible. */
const DROP_ANIMATION_CONFIG = { energyThreshold: 1e-3 };
/** Outside this column, the list's pan gesture must not compete with scrolling or a slider. */
const HANDLE_COLUMN = { right: 0, width: 68 };

export interface StopItem {
  key: string;
  stop: Waypoint;
  index: number;
}

/** Returns the data and the drag behaviour of the stop list. */
export function useStopDragging(
  listRef: RefObject<FlatList<StopItem> | null>
): Omit<DraggableFlatListProps<StopItem>, 'renderItem'> {
  const stops = useDraftField('stops');
  const { trackVisibleRows, revealAdjacentRow } = useEdgeScrolling(listRef, stops.length);
  const [dropCount, setDropCount] = useState(0);
  // The list moves its rows back only when their keys change, and a rejected drop keeps the order.
  const data = useMemo(
    () => stops.map((stop, index) => ({ key: `${stop.id}/${dropCount}`, stop, index })),
    [stops, dropCount]
  );

  return {
    data,
    keyExtractor: (item) => item.key,
    activationDistance: 8,
    dragHitSlop: HANDLE_COLUMN,
    animationConfig: DROP_ANIMATION_CONFIG,
    // The library's own auto-scroll jumps by this distance when a drag starts in a scrolled list.
    autoscrollSpeed: 0,
    dragItemOverflow: true,
    onViewableItemsChanged: trackVisibleRows,
    onDragBegin: () => void impactAsync(ImpactFeedbackStyle.Medium),
    onPlaceholderIndexChange: (index) => {
      void selectionAsync();
      revealAdjacentRow(index);
    },
    onDragEnd: ({ from, to }) => {
      reorderStop(from, to);
      setDropCount((count) => count + 1);
    },
  };
}
