import { useBottomSheet, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * The library places the sheet when its snap positions first resolve, but skips that if its
 * `isLayoutCalculated` updates later in the same frame. The sheet would then stay off screen.
 */
export function InitialSnap({ index }: { index: number }): null {
  const { snapToIndex } = useBottomSheet();
  const { animatedDetentsState } = useBottomSheetInternal();
  useAnimatedReaction(
    () => animatedDetentsState.get().detents !== undefined,
    (isResolved, wasResolved) => {
      if (isResolved && !wasResolved) scheduleOnRN(snapToIndex, index);
    }
  );
  return null;
}
