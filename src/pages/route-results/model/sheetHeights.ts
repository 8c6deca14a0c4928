import { SHEET_HANDLE_HEIGHT } from '@/widgets/route-map';

import type { ResultsView } from './useResultsView';

/** The collapsed sheet above the action bar. The content fits at the default text size. */
const PREFERRED_HEIGHTS = { standard: 404, withWarning: 472, recalculation: 374 };
/** The tabs are this much higher than the header of a single route. */
const TABS_EXTRA_HEIGHT = 24;
/** Below the toolbar. On a small phone, the sliders need the chart more than the map. */
const MIN_MAP_HEIGHTS = { loading: 140, overview: 140, recalculation: 40 };
const MAP_LOGO_HEIGHT = 36;
/** The sheet needs two distinct snap points. */
const MIN_EXPANSION = 4;

interface SheetMeasurements {
  /** The page below the toolbar. */
  availableHeight: number;
  contentHeight: number;
  actionBarHeight: number;
  fontScale: number;
}

function getPreferredHeight(view: ResultsView): number {
  if (view.mode === 'loading') return PREFERRED_HEIGHTS.standard;
  const { routes } = view.results;
  const reduction = routes.length === 1 ? TABS_EXTRA_HEIGHT : 0;
  if (view.mode === 'recalculation') return PREFERRED_HEIGHTS.recalculation - reduction;
  // Any route counts, so that the tabs stay in position while the rider compares them.
  const hasWarning = routes.some(({ status }) => status !== 'ok');
  return PREFERRED_HEIGHTS[hasWarning ? 'withWarning' : 'standard'] - reduction;
}

/** The expanded sheet is no higher than its content, and leaves the map's logo visible. */
export function getSheetHeights(
  view: ResultsView,
  { availableHeight, contentHeight, actionBarHeight, fontScale }: SheetMeasurements
): { collapsedHeight: number; expandedHeight: number } {
  const collapsedHeight = Math.min(
    getPreferredHeight(view) * Math.max(fontScale, 1) + actionBarHeight,
    availableHeight - MIN_MAP_HEIGHTS[view.mode]
  );
  const fullHeight = SHEET_HANDLE_HEIGHT + contentHeight + actionBarHeight;
  const expandedHeight = Math.min(
    Math.max(fullHeight, collapsedHeight + MIN_EXPANSION),
    availableHeight - MAP_LOGO_HEIGHT
  );
  return { collapsedHeight, expandedHeight };
}
