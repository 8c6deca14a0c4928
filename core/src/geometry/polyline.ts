import { decode, encode } from '@mapbox/polyline';

import type { Coordinate } from '../schemas/place';

const CONTRACT_PRECISION = 5;

export function decodePolyline(polyline: string, precision = CONTRACT_PRECISION): Coordinate[] {
  return decode(polyline, precision).map((point) => ({ lat: point[0], lng: point[1] }));
}

export function encodePolyline(coordinates: readonly Coordinate[]): string {
  return encode(
    coordinates.map(({ lat, lng }) => [lat, lng]),
    CONTRACT_PRECISION
  );
}
