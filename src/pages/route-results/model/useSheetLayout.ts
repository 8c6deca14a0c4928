import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset, useLayoutHeight } from '@/shared/lib';

import type { ResultsView } from './useResultsView';

/** The collapsed sheet above the bottom inset, action bar included, at the default text size. */
const SHEET_HEIGHTS = { standard: 470, withWarning: 526, recalculation: 578 };
const TOOLBAR_HEIGHT = 52;
const MIN_MAP_HEIGHT = 104;
const MAP_LOGO_HEIGHT = 36;

interface SheetLayout {
  mapTopInset: number;
  snapPoints: number[];
  visibleHeight: number;
  /** The part of the sheet below the edge of the screen. */
  offscreenHeight: number;
  setSnapIndex: (snapIndex: number) => void;
  handlePageLayout: (event: LayoutChangeEvent) => void;
}

function getPreferredHeight(view: ResultsView): number {
  if (view.mode === 'recalculation') return SHEET_HEIGHTS.recalculation;
  // Any route counts, so that the tabs stay in position while the rider compares them.
  const hasWarning =
    view.mode === 'overview' && view.results.routes.some(({ status }) => status !== 'ok');
  return hasWarning ? SHEET_HEIGHTS.withWarning : SHEET_HEIGHTS.standard;
}

export function useSheetLayout(view: ResultsView): SheetLayout {
  const { top: statusBarHeight } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [pageHeight, handlePageLayout] = useLayoutHeight(useWindowDimensions().height);
  const [snapIndex, setSnapIndex] = useState(0);

  const mapTopInset = statusBarHeight + (view.mode === 'recalculation' ? 0 : TOOLBAR_HEIGHT);
  const expandedHeight = pageHeight - mapTopInset - MAP_LOGO_HEIGHT;
  const collapsedHeight = Math.min(
    getPreferredHeight(view) + bottomInset,
    pageHeight - mapTopInset - MIN_MAP_HEIGHT
  );
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight]
  );
  const visibleHeight = snapIndex === 1 ? expandedHeight : collapsedHeight;

  return {
    mapTopInset,
    snapPoints,
    visibleHeight,
    offscreenHeight: expandedHeight - visibleHeight,
    setSnapIndex,
    handlePageLayout,
  };
}
