import type { LayoutChangeEvent } from 'react-native';

import { useLayoutSize } from './useLayoutSize';

/** Returns a view's height, which is `initialHeight` until its first layout, and its `onLayout`. */
export function useLayoutHeight(initialHeight = 0): [number, (event: LayoutChangeEvent) => void] {
  const [{ height }, handleLayout] = useLayoutSize({ width: 0, height: initialHeight });
  return [height, handleLayout];
}
