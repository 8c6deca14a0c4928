import CheapRuler from 'cheap-ruler';

import { getItem } from '../math/getItem';
import type { Coordinate } from '../schemas/place';

interface Projection {
  /** Measures in metres, between `[lng, lat]` pairs. */
  ruler: CheapRuler;
  /** Returns metres to the east (`x`) and to the north (`y`). */
  projectCoordinate: (coordinate: Coordinate) => { x: number; y: number };
}

/** Returns a planar projection that is true to scale at the middle vertex of `coordinates`. */
export function createProjection(coordinates: readonly Coordinate[]): Projection {
  const center = getItem(coordinates, Math.floor(coordinates.length / 2));
  const ruler = new CheapRuler(center.lat, 'meters');
  const longitudeDegreeM = ruler.distance([0, 0], [1, 0]);
  const latitudeDegreeM = ruler.distance([0, 0], [0, 1]);
  return {
    ruler,
    projectCoordinate: ({ lat, lng }) => ({ x: lng * longitudeDegreeM, y: lat * latitudeDegreeM }),
  };
}
