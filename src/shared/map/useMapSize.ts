import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from './cameraFit';

/** Returns a map's size, which is the window's until its first layout, and its `onLayout`. */
export function useMapSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A screen that the navigator hides reports a height of 0.
      if (layout.height > 0) setSize(layout);
    },
  ];
}
