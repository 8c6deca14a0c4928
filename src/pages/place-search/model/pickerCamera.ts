import type { Waypoint } from '@arrivolt/core';

import { getDraftWaypoints, type TripDraft } from '@/entities/trip';
import type { MapCamera } from '@/shared/map';
import type { PlaceTarget } from '@/shared/navigation';

const STREET_ZOOM = 14;
const DISTRICT_ZOOM = 10.5;

function findTargetWaypoint(draft: TripDraft, target: PlaceTarget): Waypoint | null {
  if (target.kind === 'stop') return draft.stops.find(({ id }) => id === target.stopId) ?? null;
  return target.kind === 'origin' ? draft.origin : null;
}

/** Starts close to the waypoint that is being replaced, or else around the end of the trip. */
export function getPickerCamera(draft: TripDraft, target: PlaceTarget): MapCamera | null {
  const targetWaypoint = findTargetWaypoint(draft, target);
  if (targetWaypoint) return { center: targetWaypoint, zoom: STREET_ZOOM };
  const lastWaypoint = getDraftWaypoints(draft).at(-1);
  return lastWaypoint ? { center: lastWaypoint, zoom: DISTRICT_ZOOM } : null;
}
