import type { Viewport } from './captionLayout';
import type { MapMarker } from './mapViewProps';
import { getMarkerFrame } from './markerFrame';
import type { Point } from './mercator';

/** Between centres. At this distance, the outlines of two threshold markers touch. */
const MIN_MARKER_SPACING = 17;

function getMarkerCenter(marker: MapMarker, { getScreenPoint }: Viewport): Point {
  const { x, y } = getScreenPoint(marker.coordinate);
  const { top, height } = getMarkerFrame(marker);
  return { x, y: y + top + height / 2 };
}

function areColliding(first: MapMarker, second: MapMarker, viewport: Viewport): boolean {
  const firstCenter = getMarkerCenter(first, viewport);
  const secondCenter = getMarkerCenter(second, viewport);
  const spacing = Math.hypot(firstCenter.x - secondCenter.x, firstCenter.y - secondCenter.y);
  return spacing < MIN_MARKER_SPACING;
}

/**
 * Omits the `reserve` marker at a zoom where another marker covers it. The route's colour still
 * shows its position.
 */
export function omitCoveredMarkers(markers: MapMarker[], viewport: Viewport): MapMarker[] {
  const priorityMarkers = markers.filter(({ kind }) => kind !== 'reserve' && kind !== 'cursor');
  return markers.filter(
    (marker) =>
      marker.kind !== 'reserve' ||
      !priorityMarkers.some((other) => areColliding(marker, other, viewport))
  );
}
