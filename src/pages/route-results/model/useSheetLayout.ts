import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutHeight } from '@/shared/lib';

import type { ResultsView } from './useResultsView';

/** The collapsed sheet above the action bar. The content fits at the default text size. */
const SHEET_HEIGHTS = { standard: 404, withWarning: 472, recalculation: 374 };
const TOOLBAR_HEIGHT = 52;
/** Measured from the status bar. On a small phone, the sliders need the chart more than the map. */
const MIN_MAP_HEIGHTS = { loading: 156, overview: 156, recalculation: 40 };
const MAP_LOGO_HEIGHT = 36;

interface SheetLayout {
  mapTopInset: number;
  snapPoints: number[];
  visibleHeight: number;
  /** The part of the sheet under the action bar or below the screen. */
  hiddenHeight: number;
  setSnapIndex: (snapIndex: number) => void;
  handleActionBarLayout: (event: LayoutChangeEvent) => void;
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
  const { height: pageHeight } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const [actionBarHeight, handleActionBarLayout] = useLayoutHeight();
  const [snapIndex, setSnapIndex] = useState(0);

  const mapTopInset = statusBarHeight + (view.mode === 'recalculation' ? 0 : TOOLBAR_HEIGHT);
  const expandedHeight = pageHeight - mapTopInset - MAP_LOGO_HEIGHT;
  const collapsedHeight = Math.min(
    getPreferredHeight(view) * Math.max(fontScale, 1) + actionBarHeight,
    pageHeight - statusBarHeight - MIN_MAP_HEIGHTS[view.mode]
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
    hiddenHeight: expandedHeight - visibleHeight + actionBarHeight,
    setSnapIndex,
    handleActionBarLayout,
  };
}
