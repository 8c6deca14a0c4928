import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns the ref of a scroll view that scrolls to the top each time `isActive` becomes true. */
export function useScrollToTopOn(isActive: boolean): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isActive) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [isActive]);

  return scrollViewRef;
}
