import {
  findRepeatedWaypointIndex,
  MAX_STOP_COUNT,
  type Place,
  placeSchema,
  type Waypoint,
} from '@arrivolt/core';
import { randomUUID } from 'expo-crypto';

import { getDraft, replaceDraft, updateDraft } from './draftStore';
import { getDraftWaypoints, type TripDraft } from './tripDraft';

/** The reason for a rejected change. Each action below returns one, or null on success. */
export type WaypointError = 'repeatedWaypoint' | 'tooManyStops';

function createStop(place: Place): Waypoint {
  const id = randomUUID();
  return { ...placeSchema.parse(place), id, kind: 'stop', order: 0, chargeTargetPct: null };
}

function applyWaypoints(
  patch: Partial<TripDraft>,
  commitDraft: (draft: TripDraft) => void = updateDraft
): WaypointError | null {
  const draft = { ...getDraft(), ...patch };
  if (draft.stops.length > MAX_STOP_COUNT) return 'tooManyStops';
  if (findRepeatedWaypointIndex(getDraftWaypoints(draft)) !== null) return 'repeatedWaypoint';
  const stops = draft.stops.map((stop, index) => ({ ...stop, order: index + 1 }));
  commitDraft({ ...draft, stops });
  return null;
}

export function setOrigin(place: Place, { isCurrentLocation = false } = {}): WaypointError | null {
  // The id stays, so that choosing the same place again does not outdate the results.
  const id = getDraft().origin?.id ?? randomUUID();
  return applyWaypoints({
    origin: { ...placeSchema.parse(place), id, kind: 'origin', order: 0, chargeTargetPct: null },
    originLocatedAt: isCurrentLocation ? new Date().toISOString() : null,
  });
}

export function addStop(place: Place): WaypointError | null {
  return applyWaypoints({ stops: [...getDraft().stops, createStop(place)] });
}

export function replaceStop(id: string, place: Place): WaypointError | null {
  const stops = getDraft().stops.map((stop) => (stop.id === id ? createStop(place) : stop));
  return applyWaypoints({ stops });
}

export function removeStop(id: string): WaypointError | null {
  return applyWaypoints({ stops: getDraft().stops.filter((stop) => stop.id !== id) });
}

/** Clears the results, unless the stop stays where it is. */
export function moveStop(fromIndex: number, toIndex: number): WaypointError | null {
  if (fromIndex === toIndex) return null;
  const stops = [...getDraft().stops];
  const movedStops = stops.splice(fromIndex, 1);
  stops.splice(toIndex, 0, ...movedStops);
  return applyWaypoints({ stops, chargingStopTargets: [] }, replaceDraft);
}
