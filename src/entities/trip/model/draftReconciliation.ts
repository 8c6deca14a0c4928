import type { TripPlan } from '@arrivolt/core';

import { getDraft, replaceDraft, updateDraft } from './draftStore';
import { areInputsEqual } from './inputComparison';
import { getTrip } from './savedTrips';
import { createDraftFromTrip, getDraftInputs, removeExpiredValues } from './tripDraft';

function hasDraftInputs(trip: TripPlan): boolean {
  const inputs = getDraftInputs(getDraft());
  return inputs !== null && areInputsEqual(inputs, trip);
}

/**
 * Keeps the draft from overwriting a synced edit of its saved trip. An unedited draft follows the
 * trip, and an edited one becomes a new, unsaved trip.
 */
export function reconcileDraft(previousTrips: TripPlan[]): void {
  const trip = getTrip(getDraft().tripId);
  const previousTrip = previousTrips.find(({ id }) => id === trip?.id);
  if (!trip || !previousTrip || areInputsEqual(previousTrip, trip) || hasDraftInputs(trip)) return;

  if (hasDraftInputs(previousTrip)) replaceDraft(removeExpiredValues(createDraftFromTrip(trip)));
  else updateDraft({ tripId: null });
}
