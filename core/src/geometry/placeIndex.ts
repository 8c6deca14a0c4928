import KDBush from 'kdbush';

import { getItem } from '../math/getItem';
import type { Coordinate } from '../schemas/place';
import type { RoutePath } from './routePath';
import { convertToRulerPoint, createRuler } from './ruler';

/** Where a road doubles back, an offset can be too large by at most half of this. */
const SAMPLE_INTERVAL_M = 250;
/** Small leaves suit many small queries; the library's default of 64 suits a few large ones. */
const LEAF_SIZE = 16;

interface PlaceNearPath<Item> {
  place: Item;
  /** The distance along the path. */
  distanceM: number;
  /** The straight-line distance from the path. */
  offsetM: number;
}

interface PlaceIndex<Item> {
  findNearPath: (path: RoutePath, withinM: number) => PlaceNearPath<Item>[];
}

export function createPlaceIndex<Item extends Coordinate>(
  places: readonly Item[]
): PlaceIndex<Item> {
  const points = places.map(convertToRulerPoint);
  const tree = new KDBush(places.length, LEAF_SIZE);
  for (const { lng, lat } of places) tree.add(lng, lat);
  tree.finish();

  /** Matches each place near `path` to the nearest of evenly spaced samples. */
  function matchToSamples(path: RoutePath, withinM: number): PlaceNearPath<Item>[] {
    const ruler = createRuler(path.coordinates);
    const matches = new Map<number, PlaceNearPath<Item>>();
    for (let distanceM = 0; distanceM <= path.distanceM; distanceM += SAMPLE_INTERVAL_M) {
      const sample = convertToRulerPoint(path.getCoordinateAt(distanceM));
      tree.range(...ruler.bufferPoint(sample, withinM + SAMPLE_INTERVAL_M)).forEach((index) => {
        const offsetM = ruler.distance(sample, getItem(points, index));
        if (offsetM < (matches.get(index)?.offsetM ?? Infinity)) {
          matches.set(index, { place: getItem(places, index), distanceM, offsetM });
        }
      });
    }
    return [...matches.values()];
  }

  function findNearPath(path: RoutePath, withinM: number): PlaceNearPath<Item>[] {
    const ruler = createRuler(path.coordinates);
    const line = path.coordinates.map(convertToRulerPoint);
    return matchToSamples(path, withinM)
      .map(({ place, distanceM }) => {
        const firstIndex = Math.floor(path.findVertexIndex(distanceM - SAMPLE_INTERVAL_M));
        const lastIndex = Math.ceil(path.findVertexIndex(distanceM + SAMPLE_INTERVAL_M));
        const nearest = ruler.pointOnLine(
          line.slice(firstIndex, lastIndex + 1),
          convertToRulerPoint(place)
        );
        const vertexIndex = firstIndex + nearest.index + nearest.t;
        return { place, distanceM: path.getDistanceAtVertexM(vertexIndex), offsetM: nearest.dist };
      })
      .filter((match) => match.offsetM <= withinM);
  }

  return { findNearPath };
}
