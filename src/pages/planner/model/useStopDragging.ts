import type { Waypoint } from '@arrivolt/core';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

import { useDraft } from '@/entities/trip';

import { reorderStop } from './stopActions';

/** Ends the drop animation once its movement is no longer visible. */
const DROP_ANIMATION_CONFIG = { energyThreshold: 1e-3 };

export interface StopItem {
  key: string;
  stop: Waypoint;
  index: number;
}

/** Returns the data and the drag behaviour of the stop list. */
export function useStopDragging(): Omit<DraggableFlatListProps<StopItem>, 'renderItem'> {
  const { stops } = useDraft();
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
    animationConfig: DROP_ANIMATION_CONFIG,
    onDragBegin: () => void impactAsync(ImpactFeedbackStyle.Medium),
    onPlaceholderIndexChange: () => void selectionAsync(),
    onDragEnd: ({ from, to }) => {
      reorderStop(from, to);
      setDropCount((count) => count + 1);
    },
  };
}
