import type { Coordinate } from '@arrivolt/core';

import type { ColorName } from '../theme';

export type MarkerKind = 'origin' | 'stop' | 'charge' | 'reserve' | 'empty' | 'cursor';

export interface MapMarker {
  id: string;
  kind: MarkerKind;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** The text inside the pin of a `stop`. */
  pinText?: string;
  /** The text beside the marker, omitted where it would collide. Earlier markers have priority. */
  caption?: string;
}

export interface MapLine {
  id: string;
  /** The line is redrawn when this array's identity changes. */
  coordinates: Coordinate[];
  color: ColorName;
  width: number;
  zIndex: number;
  action?: { accessibilityLabel: string; onPress: () => void };
}

export interface MapCamera {
  /** Shown in the middle of the area between `topInset` and `bottomInset`. */
  center: Coordinate;
  /** The world is 256 × 2^zoom points wide. */
  zoom: number;
}

/** The map that an entry point passes to the app. It fills its parent. */
export interface MapViewProps {
  /** Applied when it or an inset changes. Null keeps the current view, initially an overview. */
  camera: MapCamera | null;
  markers: MapMarker[];
  lines: MapLine[];
  /** The heights that other views cover. The map's logo stays between them. */
  topInset: number;
  bottomInset: number;
  /** Called when the map comes to rest after the rider has panned or zoomed it. */
  onGestureEnd: (center: Coordinate) => void;
}
