import { minBy } from 'es-toolkit/array';
import Flatbush from 'flatbush';

import { getItem } from '../math/getItem';
import type { Coordinate } from '../schemas/place';
import { createProjection } from './projection';
import type { RoutePath } from './routePath';

interface PathPosition {
  /** The distance along the path. */
  distanceM: number;
  /** The straight-line distance from the path. */
  offsetM: number;
}

interface PathIndex {
  /** Returns null when `coordinate` is more than `withinM` from the path. */
  findNearestPosition: (coordinate: Coordinate, withinM: number) => PathPosition | null;
}

/** Builds a spatial index of the segments of `path`. */
export function createPathIndex({ coordinates, getDistanceAtVertexM }: RoutePath): PathIndex {
  const { ruler, projectCoordinate } = createProjection(coordinates);
  const points = coordinates.map(projectCoordinate);
  // The last vertex adds a segment of length 0, so that a path of one vertex has a segment too.
  const segmentBoxes = new Flatbush(points.length);
  points.forEach((start, index) => {
    const end = points[index + 1] ?? start;
    segmentBoxes.add(
      Math.min(start.x, end.x),
      Math.min(start.y, end.y),
      Math.max(start.x, end.x),
      Math.max(start.y, end.y)
    );
  });
  segmentBoxes.finish();

  function snapToSegment(
    { lat, lng }: Coordinate,
    segmentIndex: number
  ): { vertexIndex: number; offsetM: number } {
    const start = getItem(coordinates, segmentIndex);
    const end = coordinates[segmentIndex + 1] ?? start;
    const nearest = ruler.pointOnLine(
      [
        [start.lng, start.lat],
        [end.lng, end.lat],
      ],
      [lng, lat]
    );
    return { vertexIndex: segmentIndex + nearest.t, offsetM: nearest.dist };
  }

  function findNearestPosition(coordinate: Coordinate, withinM: number): PathPosition | null {
    const { x, y } = projectCoordinate(coordinate);
    const nearestBoxIndex = segmentBoxes.neighbors(x, y, 1, withinM)[0];
    if (nearestBoxIndex === undefined) return null;
    // The nearest box need not hold the nearest segment, but its segment bounds the search.
    const bound = snapToSegment(coordinate, nearestBoxIndex);
    const snaps = segmentBoxes
      .neighbors(x, y, Infinity, bound.offsetM)
      .map((segmentIndex) => snapToSegment(coordinate, segmentIndex));
    const { vertexIndex, offsetM } = minBy(snaps, (snap) => snap.offsetM) ?? bound;
    return offsetM > withinM ? null : { distanceM: getDistanceAtVertexM(vertexIndex), offsetM };
  }

  return { findNearestPosition };
}
