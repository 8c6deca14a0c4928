import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutHeight } from '@/shared/lib';

import type { ResultsView } from './useResultsView';

/** The collapsed sheet above the action bar. The content fits at the default text size. */
const SHEET_HEIGHTS = { standard: 404, withWarning: 474, recalculation: 374 };
const TOOLBAR_HEIGHT = 52;
const MIN_MAP_HEIGHT = 104;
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
  const [actionBarHeight, handleActionBarLayout] = useLayoutHeight();
  const [snapIndex, setSnapIndex] = useState(0);

  const mapTopInset = statusBarHeight + (view.mode === 'recalculation' ? 0 : TOOLBAR_HEIGHT);
  const expandedHeight = pageHeight - mapTopInset - MAP_LOGO_HEIGHT;
  const collapsedHeight = Math.min(
    getPreferredHeight(view) + actionBarHeight,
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
    hiddenHeight: expandedHeight - visibleHeight + actionBarHeight,
    setSnapIndex,
    handleActionBarLayout,
  };
}
