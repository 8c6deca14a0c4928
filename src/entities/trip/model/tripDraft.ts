import {
  DEFAULT_RESERVE_PCT,
  MAX_STOP_COUNT,
  recordIdSchema,
  START_CHARGE_RANGE_PCT,
  timestampSchema,
  type TripInputs,
  tripInputsSchema,
  type TripPlan,
  type Waypoint,
  waypointSchema,
} from '@arrivolt/core';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import { resolveDepartureAt } from './departure';

const CURRENT_LOCATION_LIFETIME_MS = 10 * 60_000;

export const tripDraftSchema = tripInputsSchema.omit({ waypoints: true }).extend({
  /** The saved trip that the draft was opened from or saved as. */
  tripId: recordIdSchema.nullable(),
  origin: waypointSchema.nullable(),
  stops: z.array(waypointSchema).max(MAX_STOP_COUNT),
  /** Set while `origin` is the phone's current location. */
  originLocatedAt: timestampSchema.nullable(),
  /** True until the rider sets `reservePct` or `avoidMotorways` for this trip. */
  usesDefaults: z.boolean(),
});

export type TripDraft = z.infer<typeof tripDraftSchema>;
export type DraftDefaults = Pick<TripDraft, 'reservePct' | 'avoidMotorways'>;

export const EMPTY_DRAFT: TripDraft = {
  tripId: null,
  origin: null,
  stops: [],
  originLocatedAt: null,
  usesDefaults: true,
  startChargePct: START_CHARGE_RANGE_PCT.max,
  reservePct: DEFAULT_RESERVE_PCT,
  avoidMotorways: false,
  autoCharge: false,
  departureAt: null,
  excludedChargerIds: [],
  chargingStopTargets: [],
};

export function getDraftWaypoints({
  origin,
  stops,
}: Pick<TripDraft, 'origin' | 'stops'>): Waypoint[] {
  return origin ? [origin, ...stops] : stops;
}

/** Returns null until the draft has an origin and a stop. */
export function getDraftInputs(draft: TripDraft): TripInputs | null {
  if (draft.origin === null || draft.stops.length === 0) return null;
  return {
    ...omit(draft, ['tripId', 'origin', 'stops', 'originLocatedAt', 'usesDefaults']),
    waypoints: getDraftWaypoints(draft),
  };
}

export function createDraftFromTrip(trip: TripPlan): TripDraft {
  const { waypoints, ...options } = tripInputsSchema.parse(trip);
  const [origin = null, ...stops] = waypoints;
  return { ...options, tripId: trip.id, origin, stops, originLocatedAt: null, usesDefaults: false };
}

/**
 * Resets a departure time that has passed. An old current location becomes an ordinary place, or is
 * removed if the trip has no stop yet, so that the phone is located again.
 */
export function removeExpiredValues(draft: TripDraft): TripDraft {
  const isLocationExpired =
    draft.originLocatedAt !== null &&
    Date.now() - Date.parse(draft.originLocatedAt) > CURRENT_LOCATION_LIFETIME_MS;
  return {
    ...draft,
    departureAt: resolveDepartureAt(draft.departureAt),
    origin: isLocationExpired && draft.stops.length === 0 ? null : draft.origin,
    originLocatedAt: isLocationExpired ? null : draft.originLocatedAt,
  };
}
