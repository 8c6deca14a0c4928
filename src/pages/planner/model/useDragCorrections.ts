import { useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { State } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';

import { findOvershotIndex } from './dragGeometry';

type OnAnimValInit = NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>;
type DragValues = Parameters<OnAnimValInit>[0];

/** Returns the list's `onAnimValInit`, and corrects two faults through the values that it gets. */
export function useDragCorrections(rowEdges: number[]): OnAnimValInit {
  const [drag, setDrag] = useState<DragValues | null>(null);

  // The list sets the drop index only in a frame in which two rows overlap. A fast drag has none.
  useAnimatedReaction(
    () => {
      if (!drag || drag.activeIndexAnim.get() < 0) return null;
      return findOvershotIndex(rowEdges, drag.activeIndexAnim.get(), drag.hoverAnim.value);
    },
    (overshotIndex) => {
      if (overshotIndex !== null) drag?.spacerIndexAnim.set(overshotIndex);
    }
  );

  // The list keeps the translation of a pan that lifted no row, and applies it to the next row.
  useAnimatedReaction(
    () => drag?.panGestureState.get() === State.END && drag.activeIndexAnim.get() < 0,
    (hasEndedWithoutRow) => {
      if (hasEndedWithoutRow) drag?.touchTranslate.set(0);
    }
  );

  return setDrag;
}
