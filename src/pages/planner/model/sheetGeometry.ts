import { clamp } from 'es-toolkit/math';

/** Leaves room for Google's logo between the vehicle chip and the expanded sheet. */
const EXPANDED_MAP_HEIGHT = 44;
/** The largest share of the height under the vehicle chip that the collapsed sheet takes. */
const MAX_COLLAPSED_FRACTION = 0.78;

interface SheetMeasurements {
  /** From the bottom of the vehicle chip to the bottom of the screen. */
  availableHeight: number;
  /** The parts that do not scroll: the handle, the Plan button and the tab bar. */
  fixedHeight: number;
  /** The banners, the result card and the list of waypoints. */
  itineraryHeight: number;
  chipsHeight: number;
  optionsHeight: number;
}

export interface SheetGeometry {
  collapsedHeight: number;
  expandedHeight: number;
  /** The scroll offset at which the expanded sheet shows the trip options. */
  optionsOffset: number;
}

export function getSheetGeometry(measurements: SheetMeasurements): SheetGeometry {
  const { availableHeight, fixedHeight, itineraryHeight, chipsHeight, optionsHeight } =
    measurements;
  const expandedHeight = availableHeight - EXPANDED_MAP_HEIGHT;
  const overflowHeight = fixedHeight + itineraryHeight + optionsHeight - expandedHeight;
  return {
    collapsedHeight: Math.round(
      Math.min(
        fixedHeight + itineraryHeight + chipsHeight,
        availableHeight * MAX_COLLAPSED_FRACTION
      )
    ),
    expandedHeight,
    optionsOffset: clamp(overflowHeight, 0, itineraryHeight),
  };
}
