import CheapRuler from 'cheap-ruler';

import { getItem } from '../math/getItem';
import type { Coordinate } from '../schemas/place';

/** Returns a planar ruler, in metres, that is true to scale at the middle of `coordinates`. */
export function createRuler(coordinates: readonly Coordinate[]): CheapRuler {
  const center = getItem(coordinates, Math.floor(coordinates.length / 2));
  return new CheapRuler(center.lat, 'meters');
}

export function convertToRulerPoint({ lat, lng }: Coordinate): [lng: number, lat: number] {
  return [lng, lat];
}
