import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutHeight } from '@/shared/lib';

import { getSheetHeights } from './sheetHeights';
import type { ResultsView } from './useResultsView';

const TOOLBAR_HEIGHT = 52;

interface SheetLayout {
  mapTopInset: number;
  snapPoints: number[];
  visibleHeight: number;
  /** The part of the sheet under the action bar or below the screen. */
  hiddenHeight: number;
  setSnapIndex: (snapIndex: number) => void;
  handleContentLayout: (event: LayoutChangeEvent) => void;
  handleActionBarLayout: (event: LayoutChangeEvent) => void;
}

export function useSheetLayout(view: ResultsView): SheetLayout {
  const { top: statusBarHeight } = useSafeAreaInsets();
  const { height: pageHeight } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const [contentHeight, handleContentLayout] = useLayoutHeight();
  const [actionBarHeight, handleActionBarLayout] = useLayoutHeight();
  const [snapIndex, setSnapIndex] = useState(0);

  const mapTopInset = statusBarHeight + (view.mode === 'recalculation' ? 0 : TOOLBAR_HEIGHT);
  const { collapsedHeight, expandedHeight } = getSheetHeights(view, {
    availableHeight: pageHeight - mapTopInset,
    contentHeight,
    actionBarHeight,
    fontScale,
  });
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight]
  );
  const visibleHeight = snapIndex === 1 ? expandedHeight : collapsedHeight;

  return {
    mapTopInset,
    snapPoints,
    visibleHeight,
    hiddenHeight: expandedHeight - visibleHeight + actionBarHeight,
    setSnapIndex,
    handleContentLayout,
    handleActionBarLayout,
  };
}
