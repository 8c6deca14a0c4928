import type { Coordinate } from '@arrivolt/core';

import { type Point, projectCoordinate } from '@/shared/map';

export const THUMBNAIL_SIZE = 84;

const PADDING = 13;
/** About one segment for each point of width. */
const MAX_SEGMENT_COUNT = 64;

function sampleCoordinates(coordinates: readonly Coordinate[]): Coordinate[] {
  const lastIndex = coordinates.length - 1;
  const stride = Math.ceil(lastIndex / MAX_SEGMENT_COUNT);
  return coordinates.filter((_, index) => index % stride === 0 || index === lastIndex);
}

function getExtent(values: number[]): { center: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, length: max - min };
}

/** Samples `coordinates` and centres them, undistorted, in a square of `THUMBNAIL_SIZE`. */
export function getThumbnailPoints(coordinates: readonly Coordinate[]): Point[] {
  const points = sampleCoordinates(coordinates).map(projectCoordinate);
  const xExtent = getExtent(points.map(({ x }) => x));
  const yExtent = getExtent(points.map(({ y }) => y));
  // The 1 m minimum covers a route whose ends snap to one road position.
  const scale = (THUMBNAIL_SIZE - 2 * PADDING) / Math.max(xExtent.length, yExtent.length, 1);
  return points.map(({ x, y }) => ({
    x: THUMBNAIL_SIZE / 2 + (x - xExtent.center) * scale,
    y: THUMBNAIL_SIZE / 2 + (y - yExtent.center) * scale,
  }));
}
