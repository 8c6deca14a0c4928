import {
  ApiError,
  type ChargersRequest,
  type Coordinate,
  coordinateSchema,
  decodePolyline,
  simplifyPath,
} from '@arrivolt/core';
import CheapRuler from 'cheap-ruler';
import { chunk } from 'es-toolkit/array';
import { z } from 'zod';

import { formatDegrees } from '../degrees';

/** Below UPSTREAM_TIMEOUT_MS, so that Overpass stops a query that nobody waits for. */
const QUERY_TIMEOUT_S = 10;
/** Shortens the query, and moves the edge of the search area by no more than this. */
const PATH_TOLERANCE_M = 25;
/** Simplification recurses, and takes quadratic time on a zigzag line. */
const PATH_CHUNK_SIZE = 250;

const pathSchema = z.array(coordinateSchema).min(1);

function parsePath(polyline: string): Coordinate[] {
  const result = pathSchema.safeParse(decodePolyline(polyline));
  if (!result.success) {
    throw new ApiError('invalidRequest', 'polyline must encode coordinates with precision 5');
  }
  return result.data;
}

/** Returns `[south, west, north, east]`. */
function getPaddedBounds(path: Coordinate[], paddingM: number): number[] {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const { lat, lng } of path) {
    const box = new CheapRuler(lat, 'meters').bufferPoint([lng, lat], paddingM);
    west = Math.min(west, box[0]);
    south = Math.min(south, box[1]);
    east = Math.max(east, box[2]);
    north = Math.max(north, box[3]);
  }
  return [Math.max(south, -90), Math.max(west, -180), Math.min(north, 90), Math.min(east, 180)];
}

/** Interpolates only numbers. Filtering by bounding box first halves the cost of a long route. */
export function createStationQuery({ polyline, withinM }: ChargersRequest): string {
  const path = chunk(parsePath(polyline), PATH_CHUNK_SIZE).flatMap((points) =>
    simplifyPath(points, PATH_TOLERANCE_M)
  );
  const bounds = getPaddedBounds(path, withinM).map(formatDegrees);
  const line = path.flatMap(({ lat, lng }) => [lat, lng]).map(formatDegrees);

  return [
    `[out:json][timeout:${QUERY_TIMEOUT_S}];`,
    `nwr["amenity"="charging_station"](${bounds.join(',')})->.stations;`,
    `nwr.stations(around:${Math.ceil(withinM)},${line.join(',')});`,
    'out center;',
  ].join('');
}
