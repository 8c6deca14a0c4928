import { tripInputsSchema, type TripPlan } from '@arrivolt/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { readCachedResults, writeCachedResults } from './cachedResults';
import { reconcileDraft } from './draftReconciliation';
import {
  getDraft,
  getResults,
  replaceDraft,
  updateDraft,
  useDraft,
  useResults,
} from './draftStore';
import { areInputsEqual } from './inputComparison';
import { getTrip, tripCollection, useTrip } from './savedTrips';
import {
  createDraftFromTrip,
  getDraftInputs,
  removeExpiredValues,
  type TripDraft,
} from './tripDraft';
import type { TripResults } from './tripResults';

interface DraftTrip {
  /** Null when the draft is not saved, or when its trip was deleted. */
  trip: TripPlan | null;
  hasChanges: boolean;
}

/** A trip whose write failed stays in memory, where it must not count as saved. */
const useFailedWriteStore = create<{ tripId: string | null }>(() => ({ tripId: null }));

function hasUnsavedChanges(trip: TripPlan, draft: TripDraft, results: TripResults | null): boolean {
  const inputs = getDraftInputs(draft);
  if (inputs === null || !areInputsEqual(inputs, trip)) return true;
  return (
    results !== null &&
    (results.request.vehicle.id !== trip.vehicleId ||
      results.selectedRouteIndex !== trip.selectedRouteIndex)
  );
}

export function useDraftTrip(): DraftTrip {
  const draft = useDraft();
  const results = useResults();
  const trip = useTrip(draft.tripId);
  const failedWrite = useFailedWriteStore();
  if (trip === null) return { trip, hasChanges: false };
  return {
    trip,
    hasChanges: failedWrite.tripId === trip.id || hasUnsavedChanges(trip, draft, results),
  };
}

/** Replaces the draft with a copy of `trip`: later edits leave the saved trip as it is. */
export async function openTripAsDraft(trip: TripPlan): Promise<void> {
  const results = await readCachedResults(trip);
  replaceDraft(removeExpiredValues(createDraftFromTrip(trip)), results);
}

async function writeDraftTrip({
  id,
  name,
  createdAt,
}: Pick<TripPlan, 'id' | 'name' | 'createdAt'>): Promise<boolean> {
  const results = getResults();
  if (results === null) throw new Error('The draft must have results before it is saved');
  const trip = {
    ...tripInputsSchema.parse(getDraftInputs(getDraft()) ?? results.request),
    id,
    name,
    createdAt,
    vehicleId: results.request.vehicle.id,
    selectedRouteIndex: results.selectedRouteIndex,
    deleted: false as const,
  };
  const writes = [writeCachedResults(trip, results), tripCollection.saveRecord(trip)];
  updateDraft({ tripId: id });
  const isWritten = (await Promise.all(writes)).every(Boolean);
  useFailedWriteStore.setState({ tripId: isWritten ? null : id });
  return isWritten;
}

/** Always creates a trip. Resolves to false when a write fails. */
export function saveDraftAsTrip(name: string): Promise<boolean> {
  return writeDraftTrip({ id: randomUUID(), name, createdAt: new Date().toISOString() });
}

/** Overwrites the draft's saved trip. Resolves to false when it has none or a write fails. */
export async function updateDraftTrip(name?: string): Promise<boolean> {
  const trip = getTrip(getDraft().tripId);
  return trip !== null && writeDraftTrip({ ...trip, name: name ?? trip.name });
}

tripCollection.store.subscribe((_state, previousState) => reconcileDraft(previousState.records));
