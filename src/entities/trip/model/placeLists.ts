import { getDistanceM, type Place } from '@arrivolt/core';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { deburr } from 'es-toolkit/string/deburr';

const MAX_RECENT_COUNT = 10;
const MAX_RECENT_MATCH_COUNT = 3;
const SAME_PLACE_RADIUS_M = 50;

function isSamePlace(first: Place, second: Place): boolean {
  return first.label === second.label && getDistanceM(first, second) < SAME_PLACE_RADIUS_M;
}

function matchesQuery({ label }: Place, query: string): boolean {
  return deburr(label).toLowerCase().includes(deburr(query).toLowerCase());
}

export function prependRecentPlace(recentPlaces: readonly Place[], place: Place): Place[] {
  return uniqWith([place, ...recentPlaces], isSamePlace).slice(0, MAX_RECENT_COUNT);
}

/** Puts the `recentPlaces` that match `query` before `results`, without duplicates. */
export function mergeRecentMatches(
  results: readonly Place[],
  recentPlaces: readonly Place[],
  query: string
): Place[] {
  const matches = recentPlaces.filter((place) => matchesQuery(place, query));
  return uniqWith([...matches.slice(0, MAX_RECENT_MATCH_COUNT), ...results], isSamePlace);
}
