import type { Viewport } from './captionLayout';
import type { MapMarker } from './mapViewProps';
import { getMarkerFrame } from './markerFrame';
import type { Point } from './mercator';

/** Two outlines may overlap. */
const OUTLINE_WIDTH = 2;

/** Returns the disc of a marker, or the head of a pin, on the screen. */
function getMarkerCircle(marker: MapMarker, viewport: Viewport): Point & { radius: number } {
  const { x, y } = viewport.getScreenPoint(marker.coordinate);
  const { top, width, height } = getMarkerFrame(marker);
  const radius = Math.min(width, height) / 2;
  return { x, y: y + top + radius, radius };
}

function areColliding(
  firstMarker: MapMarker,
  secondMarker: MapMarker,
  viewport: Viewport
): boolean {
  const first = getMarkerCircle(firstMarker, viewport);
  const second = getMarkerCircle(secondMarker, viewport);
  const centerDistance = Math.hypot(first.x - second.x, first.y - second.y);
  return centerDistance < first.radius + second.radius - OUTLINE_WIDTH;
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
