import type { MapMarker, MarkerKind } from './mapViewProps';

/** A rectangle in points. A marker's frame is relative to its coordinate. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const CAPTION_Z_INDEX = 1;

/** The origin is above a pin, whose tip would hide it at a return stop. */
export const MARKER_Z_INDEXES: Record<MarkerKind, number> = {
  reserve: 2,
  empty: 3,
  stop: 4,
  charge: 5,
  origin: 6,
  cursor: 7,
};

const DISC_DIAMETERS = { origin: 30, charge: 26, reserve: 20, empty: 20, cursor: 22 };
const PIN_HEIGHT = 36;
const MIN_PIN_WIDTH = 28;
const PIN_CHARACTER_WIDTH = 7;
const PIN_PADDING = 14;

export function getMarkerFrame({ kind, pinText = '' }: Pick<MapMarker, 'kind' | 'pinText'>): Frame {
  if (kind === 'stop') {
    const width = Math.max(MIN_PIN_WIDTH, pinText.length * PIN_CHARACTER_WIDTH + PIN_PADDING);
    return { left: -width / 2, top: -PIN_HEIGHT, width, height: PIN_HEIGHT };
  }
  const diameter = DISC_DIAMETERS[kind];
  return { left: -diameter / 2, top: -diameter / 2, width: diameter, height: diameter };
}
