import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { SheetGeometry } from '../model/sheetGeometry';

interface SheetViewportProps extends Pick<SheetGeometry, 'hiddenHeights'> {
  children: ReactNode;
}

/** Confines its children to the visible part of the sheet, so that a list scrolls to its end. */
export function SheetViewport({ hiddenHeights, children }: SheetViewportProps): ReactElement {
  const { animatedIndex } = useBottomSheet();
  const style = useAnimatedStyle(() => ({
    marginBottom: interpolate(animatedIndex.get(), [0, 1], hiddenHeights, Extrapolation.CLAMP),
  }));
  return <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>;
}
