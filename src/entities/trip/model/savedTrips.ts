import { type TripPlan, tripPlanSchema } from '@arrivolt/core';
import { orderBy } from 'es-toolkit/array/orderBy';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createRecordCollection } from '@/shared/storage';

export const tripCollection = createRecordCollection({
  name: 'trips',
  version: 1,
  schema: tripPlanSchema,
});

/** Returns the newest trip first. */
export function useTrips(): TripPlan[] {
  const trips = useStore(tripCollection.store, (state) => state.records);
  return useMemo(() => orderBy(trips, ['createdAt'], ['desc']), [trips]);
}

export function getTrip(id: string | null): TripPlan | null {
  return id === null ? null : (tripCollection.getRecord(id) ?? null);
}

export function useTrip(id: string | null): TripPlan | null {
  return useStore(tripCollection.store, () => getTrip(id));
}

/** Resolves to false when the trip no longer exists or the write fails. */
export async function renameTrip(id: string, name: string): Promise<boolean> {
  const trip = getTrip(id);
  return trip !== null && tripCollection.saveRecord({ ...trip, name });
}

export const deleteTrip = tripCollection.deleteRecord;
