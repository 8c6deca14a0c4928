import { type GeocodingApi, getDistanceM, type Place } from '@arrivolt/core';
import { sortBy } from 'es-toolkit/array';

import { type DemoPlace, demoRegion } from '../demo-region';
import { findNearestPlace } from './nearestPlace';

const MAX_RESULT_COUNT = 8;

/** Drops case, accents and punctuation. */
function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
  return foldedText.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

function matchesQuery(place: DemoPlace, queryWords: string[]): boolean {
  const placeWords = splitWords(`${place.name} ${place.region}`);
  return queryWords.every((queryWord) => placeWords.some((word) => word.startsWith(queryWord)));
}

/** A name that starts with the query ranks before a match in a later word or in the region. */
function getMatchRank(place: DemoPlace, queryWords: string[]): number {
  return splitWords(place.name).join(' ').startsWith(queryWords.join(' ')) ? 0 : 1;
}

function convertToPlace({ name, region, lat, lng }: DemoPlace): Place {
  return { label: name, secondaryLabel: region, lat, lng };
}

export const fakeGeocodingProvider: GeocodingApi = {
  async searchPlaces({ query, locationBias }) {
    const queryWords = splitWords(query);
    if (queryWords.length === 0) return [];

    const getBiasRank = (place: DemoPlace): number =>
      locationBias ? getDistanceM(locationBias, place) : place.labelRank;

    const matches = demoRegion.places.filter((place) => matchesQuery(place, queryWords));
    return sortBy(matches, [(place) => getMatchRank(place, queryWords), getBiasRank])
      .slice(0, MAX_RESULT_COUNT)
      .map(convertToPlace);
  },

  async fetchNearestPlace(point) {
    const place = findNearestPlace(point);
    return place && convertToPlace(place);
  },
};
