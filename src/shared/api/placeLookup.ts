import {
  ApiError,
  type Coordinate,
  type GeocodingApi,
  type Place,
  type ReverseGeocodeRequest,
} from '@arrivolt/core';
import pTimeout, { TimeoutError } from 'p-timeout';

const PLACE_NAME_TIMEOUT_MS = 5000;

/** Returns a place labelled with its coordinates, in the form that other map apps accept. */
export function createUnnamedPlace({ lat, lng }: Coordinate): Place {
  return { lat, lng, label: `${lat.toFixed(4)}, ${lng.toFixed(4)}` };
}

/** Returns the exact position with the nearest name. It is unnamed if the lookup fails. */
export async function fetchPlaceAt(
  { lat, lng, language }: ReverseGeocodeRequest,
  api: GeocodingApi
): Promise<Place> {
  try {
    const nearestPlace = await pTimeout(api.fetchNearestPlace({ lat, lng, language }), {
      milliseconds: PLACE_NAME_TIMEOUT_MS,
    });
    if (nearestPlace) return { ...nearestPlace, lat, lng };
  } catch (error) {
    if (!(error instanceof ApiError || error instanceof TimeoutError)) throw error;
  }
  return createUnnamedPlace({ lat, lng });
}
