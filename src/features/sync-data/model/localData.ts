import { type CollectionName, PREFERENCES_ID } from '@arrivolt/core';

import { type EntryCollection, isTombstone, type RecordEntry } from '@/shared/storage';

/** Older than every edit, and newer than the epoch stamp of an unreadable record's tombstone. */
const LOWEST_PRIORITY_TIMESTAMP = new Date(1).toISOString();

export type SyncCollections = Record<CollectionName, EntryCollection>;

/** Sync must not continue after a failed write: a restart would undo what the next step relies on. */
export async function requireWrites(writes: Promise<boolean>[]): Promise<void> {
  const results = await Promise.all(writes);
  if (results.includes(false)) throw new Error('Sync stopped because a storage write failed');
}

export function listEntries(collection: EntryCollection): RecordEntry[] {
  return [...collection.getEntries().values()];
}

export function countEntries(
  collections: SyncCollections,
  syncStatus: RecordEntry['syncStatus']
): number {
  return Object.values(collections)
    .flatMap(listEntries)
    .filter((entry) => entry.syncStatus === syncStatus).length;
}

export function queueAllEntries(collections: SyncCollections): Promise<void> {
  return requireWrites(
    Object.values(collections).map((collection) =>
      collection.putEntries(
        listEntries(collection).map(({ record }) => ({ record, syncStatus: 'queued' }))
      )
    )
  );
}

export function purgeTombstones(collections: SyncCollections): Promise<void> {
  return requireWrites(
    Object.values(collections).map((collection) => {
      const records = listEntries(collection).map(({ record }) => record);
      return collection.purgeEntries(records.filter(isTombstone).map(({ id }) => id));
    })
  );
}

export function purgeVehiclesAndTrips({ vehicles, trips }: SyncCollections): Promise<void> {
  return requireWrites(
    [vehicles, trips].map((collection) =>
      collection.purgeEntries([...collection.getEntries().keys()])
    )
  );
}

/** Restamps the local preferences, so that the server stores them only if the account has none. */
export async function backdatePreferences({ prefs }: SyncCollections): Promise<void> {
  const preferences = prefs.getEntries().get(PREFERENCES_ID)?.record;
  if (!preferences || preferences.updatedAt <= LOWEST_PRIORITY_TIMESTAMP) return;

  const record = { ...preferences, updatedAt: LOWEST_PRIORITY_TIMESTAMP };
  await requireWrites([prefs.putEntries([{ record, syncStatus: 'queued' }])]);
}
