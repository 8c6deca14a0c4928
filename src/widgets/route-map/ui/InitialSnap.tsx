import { useBottomSheet, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * The library places the sheet only when its snap positions change after its layout is complete.
 * If the handle is measured last, the sheet would stay off screen.
 */
export function InitialSnap({ index }: { index: number }): null {
  const { snapToIndex } = useBottomSheet();
  const { animatedLayoutState } = useBottomSheetInternal();
  useAnimatedReaction(
    () => animatedLayoutState.get().handleHeight > 0,
    (isMeasured, wasMeasured) => {
      if (isMeasured && !wasMeasured) scheduleOnRN(snapToIndex, index);
    }
  );
  return null;
}
