import type { LayoutChangeEvent } from 'react-native';

import { useLayoutSize } from '@/shared/lib';
import type { ToolbarWidths } from '@/shared/map';

const SCREEN_PADDING = 16;
const BACK_BUTTON_WIDTH = 44;
const INITIAL_CHIP_SIZE = { width: 136, height: 44 };

/** Returns the widths that the toolbar's controls cover, and the battery chip's `onLayout`. */
export function useToolbarWidths(): [ToolbarWidths, (event: LayoutChangeEvent) => void] {
  const [chipSize, handleChipLayout] = useLayoutSize(INITIAL_CHIP_SIZE);
  return [
    { left: SCREEN_PADDING + BACK_BUTTON_WIDTH, right: SCREEN_PADDING + chipSize.width },
    handleChipLayout,
  ];
}
