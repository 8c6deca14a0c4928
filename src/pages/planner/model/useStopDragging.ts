import type { Waypoint } from '@arrivolt/core';
import { debounce } from 'es-toolkit/function/debounce';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { type RefObject, useMemo, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList, NativeViewGestureHandlerProps } from 'react-native-gesture-handler';

import { useDraftField } from '@/entities/trip';

import { getHandleHitSlop } from './dragGeometry';
import { reorderStop } from './stopActions';
import { useDragCorrections } from './useDragCorrections';
import { useEdgeScrolling } from './useEdgeScrolling';

/** Ends the drop animation once its movement is no longer visible. */
const DROP_ANIMATION_CONFIG = { energyThreshold: 1e-3 };
/** Below the 8 dp at which Android's scroll view takes the touch. */
const ACTIVATION_DISTANCE = 2;
const SCROLL_DEBOUNCE_MS = 80;

export interface StopItem {
  key: string;
  stop: Waypoint;
  index: number;
}

type StopListProps = Omit<DraggableFlatListProps<StopItem>, 'renderItem'> &
  Pick<NativeViewGestureHandlerProps, 'enabled'>;

/** Returns the data and the drag behaviour of the stop list. */
export function useStopDragging(
  listRef: RefObject<FlatList<StopItem> | null>,
  rowEdges: number[]
): StopListProps {
  const stops = useDraftField('stops');
  const { trackVisibleRows, revealAdjacentRow } = useEdgeScrolling(listRef, stops.length);
  const receiveDragValues = useDragCorrections(rowEdges);
  const [scrollOffset, setScrollOffset] = useState(0);
  const trackScrollOffset = useMemo(() => debounce(setScrollOffset, SCROLL_DEBOUNCE_MS), []);
  const [dropCount, setDropCount] = useState(0);
  // The list moves its rows back only when their keys change, and a rejected drop keeps the order.
  const data = useMemo(
    () => stops.map((stop, index) => ({ key: `${stop.id}/${dropCount}`, stop, index })),
    [stops, dropCount]
  );

  return {
    data,
    keyExtractor: (item) => item.key,
    // The scroll view's gesture handler would take a fast drag. The list scrolls without it.
    enabled: false,
    activationDistance: ACTIVATION_DISTANCE,
    // Anywhere else, the list's pan gesture would cancel a scroll, a slider drag or a press.
    dragHitSlop: getHandleHitSlop(rowEdges, scrollOffset),
    animationConfig: DROP_ANIMATION_CONFIG,
    // The library's own auto-scroll jumps by this distance when a drag starts in a scrolled list.
    autoscrollSpeed: 0,
    dragItemOverflow: true,
    onAnimValInit: receiveDragValues,
    onScrollOffsetChange: trackScrollOffset,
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
