import type { Coordinate, TripPlan, Waypoint } from '@arrivolt/core';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getDraftWaypoints, type TripDraft } from './tripDraft';

function getCoordinates(waypoints: Waypoint[]): Coordinate[] {
  return waypoints.map(({ lat, lng }) => ({ lat, lng }));
}

/** Compares only the places and their order. `sourceTrip` is null for a draft that is not saved. */
export function hasUnsavedStops(
  draft: Pick<TripDraft, 'origin' | 'stops'>,
  sourceTrip: Pick<TripPlan, 'waypoints'> | null
): boolean {
  if (draft.stops.length === 0) return false;
  if (sourceTrip === null) return true;
  return !isEqual(getCoordinates(getDraftWaypoints(draft)), getCoordinates(sourceTrip.waypoints));
}
