import { getDistanceM } from '@arrivolt/core';

import type { Caption, MapMarker } from '@/shared/map';

import { demoRegion } from '../../demo-region';

const MIN_ZOOM_BY_LABEL_RANK: Record<number, number> = { 1: 0, 2: 8.3, 3: 9.5, 4: 10.5 };
/** A marker this close to a town already names it. */
const MARKER_RADIUS_M = 2000;
const QUALIFIER_PATTERN = / (del|di|sul) .*/;

/** Returns the names of the demo towns that suit `zoom`, the most prominent first. */
export function getTownCaptions(markers: MapMarker[], zoom: number): Caption[] {
  const waypointMarkers = markers.filter(({ kind }) => ['origin', 'stop', 'charge'].includes(kind));
  return demoRegion.places
    .filter(({ labelRank }) => zoom >= (MIN_ZOOM_BY_LABEL_RANK[labelRank] ?? Infinity))
    .filter((town) =>
      waypointMarkers.every(({ coordinate }) => getDistanceM(coordinate, town) > MARKER_RADIUS_M)
    )
    .toSorted((first, second) => first.labelRank - second.labelRank)
    .map((town) => ({
      id: town.name,
      text: town.name.replace(QUALIFIER_PATTERN, ''),
      color: 'textSecondary',
      coordinate: town,
      gap: 5,
    }));
}
