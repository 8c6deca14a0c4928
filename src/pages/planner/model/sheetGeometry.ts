/** Leaves room for Google's logo between the vehicle chip and the expanded sheet. */
const EXPANDED_MAP_HEIGHT = 44;
/** The largest share of the height under the vehicle chip that the collapsed sheet takes. */
const MAX_COLLAPSED_FRACTION = 0.79;
/** About one row. Scrolling by less would only trade the origin for the last option. */
const MIN_OPTIONS_OFFSET = 64;

interface SheetMeasurements {
  /** From the bottom of the vehicle chip to the bottom of the screen. */
  availableHeight: number;
  handleHeight: number;
  /** The banners, the result card and the list of waypoints. */
  itineraryHeight: number;
  optionsHeight: number;
  /** The summary chips, which only the collapsed sheet shows. */
  chipsHeight: number;
  /** The Plan button and the tab bar. */
  planBarHeight: number;
}

export interface SheetGeometry {
  collapsedHeight: number;
  expandedHeight: number;
  /** The part of the sheet's content that is behind the fixed controls or below the screen. */
  hiddenHeights: [collapsed: number, expanded: number];
  /** The scroll offset at which the expanded sheet shows the trip options. */
  optionsOffset: number;
}

export function getSheetGeometry({
  availableHeight,
  handleHeight,
  itineraryHeight,
  optionsHeight,
  chipsHeight,
  planBarHeight,
}: SheetMeasurements): SheetGeometry {
  const commonHeight = handleHeight + itineraryHeight + planBarHeight;
  const expandedHeight = availableHeight - EXPANDED_MAP_HEIGHT;
  const collapsedHeight = Math.round(
    Math.min(commonHeight + chipsHeight, availableHeight * MAX_COLLAPSED_FRACTION)
  );
  const overflowHeight = commonHeight + optionsHeight - expandedHeight;
  return {
    collapsedHeight,
    expandedHeight,
    hiddenHeights: [expandedHeight - collapsedHeight + chipsHeight + planBarHeight, planBarHeight],
    optionsOffset:
      overflowHeight < MIN_OPTIONS_OFFSET ? 0 : Math.min(overflowHeight, itineraryHeight),
  };
}
