import type { Coordinate, GeocodingApi, Language, Place } from '@arrivolt/core';
import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';

import { formatDegrees } from '../degrees';
import { createUpstreamClient, parseUpstreamResponse } from '../upstream';
import { convertToPlace, featureSchema } from './feature';

const MAX_RESULT_COUNT = 10;

const responseSchema = z.object({ features: z.array(featureSchema) });

function convertToPositionQuery({ lat, lng }: Coordinate): Record<string, string> {
  return { lat: formatDegrees(lat), lon: formatDegrees(lng) };
}

/** Photon returns a city once for each of its boundaries, and a street once for each way. */
function removeDuplicates(places: Place[]): Place[] {
  return uniqBy(places, ({ label, secondaryLabel }) => `${label}\n${secondaryLabel}`);
}

export function createPhotonProvider(baseUrl: string): GeocodingApi {
  const fetchUpstream = createUpstreamClient('Photon', baseUrl);

  async function fetchPlaces(
    path: string,
    query: Record<string, string>,
    language: Language
  ): Promise<Place[]> {
    // Photon rejects a `lang` parameter that it has not imported; the header falls back instead.
    const response = await fetchUpstream(path, { query, headers: { 'Accept-Language': language } });
    const { features } = parseUpstreamResponse(response, responseSchema);
    return removeDuplicates(features.map(convertToPlace).filter((place) => place !== null));
  }

  return {
    searchPlaces({ query, language, locationBias }) {
      const biasQuery = locationBias && convertToPositionQuery(locationBias);
      const limit = String(MAX_RESULT_COUNT);
      return fetchPlaces('/api', { q: query, limit, ...biasQuery }, language);
    },

    async fetchNearestPlace({ language, ...position }) {
      const [nearestPlace] = await fetchPlaces(
        '/reverse',
        convertToPositionQuery(position),
        language
      );
      return nearestPlace ?? null;
    },
  };
}
