import { type Coordinate, getDistanceM, type Waypoint } from '@arrivolt/core';
import type { TFunction } from 'i18next';

import { getWaypointLabel } from '@/entities/route';
import type { MapMarker } from '@/shared/map';

/** Markers this close cover each other at every zoom that fits a trip. */
const SHARED_POSITION_RADIUS_M = 25;

function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return getDistanceM(first, second) <= SHARED_POSITION_RADIUS_M;
}

/** Waypoints at one position share a caption, and stops among them share a pin, such as "1·3". */
export function createWaypointMarkers(waypoints: readonly Waypoint[], t: TFunction): MapMarker[] {
  const stops = waypoints.filter(({ kind }) => kind === 'stop');

  return waypoints.flatMap((waypoint, index) => {
    const { id, kind, lat, lng } = waypoint;
    const earlierVisits = waypoints
      .slice(0, index)
      .filter((other) => isSamePosition(other, waypoint));
    if (earlierVisits.some((visit) => visit.kind === kind)) return [];

    const name = getWaypointLabel(waypoint, t);
    const caption = earlierVisits.length === 0 ? name : undefined;
    const marker = { id, kind, coordinate: { lat, lng }, caption };
    if (kind !== 'stop') return { ...marker, accessibilityLabel: t(`map.${kind}`, { name }) };

    const stopNumbers = stops.flatMap((stop, stopIndex) =>
      isSamePosition(stop, waypoint) ? stopIndex + 1 : []
    );
    return {
      ...marker,
      pinText: stopNumbers.join('·'),
      accessibilityLabel: t('map.stop', { number: stopNumbers.join(', '), name }),
    };
  });
}
