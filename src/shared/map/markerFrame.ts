import type { MapMarker, MarkerKind } from './mapViewProps';
import type { Point } from './mercator';

/** A rectangle in points. A marker's frame is relative to its coordinate. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const CAPTION_Z_INDEX = 1;

/** `origin` is above a pin, whose tip would hide it at a return stop. No waypoint hides `empty`. */
export const MARKER_Z_INDEXES: Record<MarkerKind, number> = {
  reserve: 2,
  stop: 3,
  charge: 4,
  origin: 5,
  empty: 6,
  cursor: 7,
};

const DISC_DIAMETERS = { origin: 30, charge: 26, reserve: 18, empty: 18, cursor: 22 };
const PIN_HEIGHT = 36;
const MIN_PIN_WIDTH = 28;
const PIN_CHARACTER_WIDTH = 7;
const PIN_PADDING = 14;

export function offsetFrame(frame: Frame, { x, y }: Point): Frame {
  return { ...frame, left: frame.left + x, top: frame.top + y };
}

export function getMarkerFrame({ kind, pinText = '' }: Pick<MapMarker, 'kind' | 'pinText'>): Frame {
  if (kind === 'stop') {
    const width = Math.max(MIN_PIN_WIDTH, pinText.length * PIN_CHARACTER_WIDTH + PIN_PADDING);
    return { left: -width / 2, top: -PIN_HEIGHT, width, height: PIN_HEIGHT };
  }
  const diameter = DISC_DIAMETERS[kind];
  return { left: -diameter / 2, top: -diameter / 2, width: diameter, height: diameter };
}
