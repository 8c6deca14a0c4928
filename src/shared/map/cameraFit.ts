import type { Coordinate } from '@arrivolt/core';

import type { MapCamera } from './mapViewProps';
import {
  convertScaleToZoom,
  convertZoomToScale,
  projectCoordinate,
  unprojectPoint,
} from './mercator';

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A pin rises above its coordinate, so the top needs the most room. */
const PADDING = { top: 40, bottom: 22, horizontal: 44 };
const MIN_FIT_HEIGHT = 40;
const MAX_FIT_ZOOM = 16;
/** Shows about 40 km, the surroundings that a scooter reaches. */
const SINGLE_POINT_ZOOM = 10;

/** Returns null when `coordinates` is empty. */
export function getBounds(coordinates: readonly Coordinate[]): Bounds | null {
  if (coordinates.length === 0) return null;
  const bounds = { north: -Infinity, south: Infinity, east: -Infinity, west: Infinity };
  for (const { lat, lng } of coordinates) {
    bounds.north = Math.max(bounds.north, lat);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.west = Math.min(bounds.west, lng);
  }
  return bounds;
}

/** Returns the camera that shows `bounds` in `visibleSize`, or null if that area is too low. */
export function fitCamera(bounds: Bounds, visibleSize: Size): MapCamera | null {
  const width = visibleSize.width - 2 * PADDING.horizontal;
  const height = visibleSize.height - PADDING.top - PADDING.bottom;
  if (height < MIN_FIT_HEIGHT) return null;

  const topLeft = projectCoordinate({ lat: bounds.north, lng: bounds.west });
  const bottomRight = projectCoordinate({ lat: bounds.south, lng: bounds.east });
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  const zoom = Number.isFinite(scale)
    ? Math.min(convertScaleToZoom(scale), MAX_FIT_ZOOM)
    : SINGLE_POINT_ZOOM;
  const paddingOffsetM = (PADDING.top - PADDING.bottom) / 2 / convertZoomToScale(zoom);
  const center = unprojectPoint({
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2 - paddingOffsetM,
  });
  return { center, zoom };
}
