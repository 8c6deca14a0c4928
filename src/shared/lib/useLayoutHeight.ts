import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, which is `initialHeight` until its first layout, and its `onLayout`. */
export function useLayoutHeight(initialHeight = 0): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(initialHeight);
  return [
    height,
    ({ nativeEvent: { layout } }) => {
      // A screen that the navigator hides reports a height of 0.
      if (layout.height > 0) setHeight(layout.height);
    },
  ];
}
