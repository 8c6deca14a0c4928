import { tripResultsSchema } from '../../src/entities/trip/model/tripResults';
import { serializeEnvelope } from '../../src/shared/storage/envelope';
import { createTripInputs } from '../factories/demoTrip';

function createResultsEntry(key, results) {
  return [key, serializeEnvelope(1, tripResultsSchema.encode(results))];
}

/**
 * Returns the `storageEntries` of a draft. Its inputs are those of `results` if given, else those
 * of `createTripInputs`; `overrides` replaces any of them.
 */
export function createDraftEntries({ results, isCurrentLocation = false, ...overrides } = {}) {
  const { waypoints, ...options } = createTripInputs({ ...results?.request, ...overrides });
  const draft = {
    tripId: null,
    origin: waypoints[0] ?? null,
    stops: waypoints.slice(1),
    originLocatedAt: isCurrentLocation ? new Date().toISOString() : null,
    usesDefaults: false,
    ...options,
  };
  const draftEntry = ['draft', serializeEnvelope(1, draft)];
  return results ? [draftEntry, createResultsEntry('draftResults', results)] : [draftEntry];
}

/** Returns the `storageEntries` of a saved trip's cached results. */
export function createCachedResultsEntries(tripId, results) {
  return [createResultsEntry(`results/${tripId}`, results)];
}
