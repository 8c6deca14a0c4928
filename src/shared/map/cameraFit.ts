import type { Coordinate } from '@arrivolt/core';
import { compact } from 'es-toolkit/array/compact';
import { maxBy } from 'es-toolkit/array/maxBy';

import type { MapCamera, MapMarker } from './mapViewProps';
import { type Frame, getMarkerFrame, offsetFrame } from './markerFrame';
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

/** The widths that controls cover at the two ends of the toolbar. */
export interface ToolbarWidths {
  left: number;
  right: number;
}

/** The part of the map between the toolbar and the sheet. */
export interface FitArea {
  width: number;
  height: number;
  /** Without it, no marker rises above the area. */
  toolbarWidths?: ToolbarWidths;
}

type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** A pin rises above its coordinate, so the top needs the most room. */
const PADDING: Padding = { top: 40, right: 44, bottom: 20, left: 44 };
/** Keeps the caption of the top marker below the toolbar. */
const CAPTION_CLEARANCE = 10;
const MIN_FIT_LENGTH = 40;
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

function fitBounds(bounds: Bounds, area: FitArea, padding: Padding): MapCamera | null {
  const width = area.width - padding.left - padding.right;
  const height = area.height - padding.top - padding.bottom;
  if (Math.min(width, height) < MIN_FIT_LENGTH) return null;

  const topLeft = projectCoordinate({ lat: bounds.north, lng: bounds.west });
  const bottomRight = projectCoordinate({ lat: bounds.south, lng: bounds.east });
  const fitScale = Math.min(
    width / (bottomRight.x - topLeft.x),
    height / (bottomRight.y - topLeft.y)
  );
  const zoom = Number.isFinite(fitScale)
    ? Math.min(convertScaleToZoom(fitScale), MAX_FIT_ZOOM)
    : SINGLE_POINT_ZOOM;
  const scale = convertZoomToScale(zoom);
  const center = unprojectPoint({
    x: (topLeft.x + bottomRight.x + (padding.right - padding.left) / scale) / 2,
    y: (topLeft.y + bottomRight.y + (padding.bottom - padding.top) / scale) / 2,
  });
  return { center, zoom };
}

/** Returns the frame of `marker`, relative to the top left corner of `area`. */
function projectMarker(marker: MapMarker, { center, zoom }: MapCamera, area: FitArea): Frame {
  const scale = convertZoomToScale(zoom);
  const point = projectCoordinate(marker.coordinate);
  const centerPoint = projectCoordinate(center);
  return offsetFrame(getMarkerFrame(marker), {
    x: area.width / 2 + (point.x - centerPoint.x) * scale,
    y: area.height / 2 + (point.y - centerPoint.y) * scale,
  });
}

/** Lets the pins rise between the toolbar's controls. Returns null if a control would cover one. */
function fitIntoToolbarGap(
  bounds: Bounds,
  markers: readonly MapMarker[],
  area: FitArea
): MapCamera | null {
  if (!area.toolbarWidths) return null;
  const { left: leftWidth, right: rightWidth } = area.toolbarWidths;
  const camera = fitBounds(bounds, area, {
    ...PADDING,
    top: CAPTION_CLEARANCE,
    // Centres the bounds under the gap.
    right: PADDING.right + rightWidth - leftWidth,
  });
  if (!camera) return null;
  const isAnyCovered = markers
    .map((marker) => projectMarker(marker, camera, area))
    .filter(({ top }) => top < 0)
    .some(({ left, width }) => left < leftWidth || left + width > area.width - rightWidth);
  return isAnyCovered ? null : camera;
}

/** Returns the closest camera that shows `bounds` and `markers`, or null if `area` is too small. */
export function fitCamera(
  bounds: Bounds,
  markers: readonly MapMarker[],
  area: FitArea
): MapCamera | null {
  const cameras = [fitBounds(bounds, area, PADDING), fitIntoToolbarGap(bounds, markers, area)];
  return maxBy(compact(cameras), ({ zoom }) => zoom) ?? null;
}
