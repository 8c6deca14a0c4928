import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

/** Returns a view's size, which is `initialSize` until its first layout, and its `onLayout`. */
export function useLayoutSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A screen that the navigator hides reports a height of 0.
      if (layout.height > 0) setSize(layout);
    },
  ];
}
