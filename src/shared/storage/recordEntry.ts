import { recordIdSchema, type SyncRecord, type Tombstone, tombstoneSchema } from '@arrivolt/core';
import { z } from 'zod';

const syncStatusSchema = z.enum(['queued', 'synced', 'rejected']);

/** One stored value, so an edit and its membership of the sync queue are one atomic write. */
export interface RecordEntry<Item = SyncRecord> {
  record: Item | Tombstone;
  syncStatus: z.infer<typeof syncStatusSchema>;
}

export function createEntrySchema<Item>(schema: z.ZodType<Item>): z.ZodType<RecordEntry<Item>> {
  return z.object({ record: z.union([tombstoneSchema, schema]), syncStatus: syncStatusSchema });
}

export function isTombstone(record: SyncRecord): record is Tombstone {
  return 'deleted' in record && record.deleted === true;
}

/** Loses every conflict, so the server answers its upload with the cloud copy of the record. */
export function createRecoveryTombstone(id: string): Tombstone {
  return { id, updatedAt: new Date(0).toISOString(), deleted: true };
}

/** Returns the entries that stand in for unreadable records. */
export function createRecoveryEntries(ids: string[]): RecordEntry[] {
  return ids
    .filter((id) => recordIdSchema.safeParse(id).success)
    .map((id) => ({ record: createRecoveryTombstone(id), syncStatus: 'queued' }));
}

/** An update of the app or of the server can make a rejected record valid. */
export function requeueIfRejected<Item>(entry: RecordEntry<Item>): RecordEntry<Item> {
  return entry.syncStatus === 'rejected' ? { ...entry, syncStatus: 'queued' } : entry;
}

/** An edit is newer than the version that it replaces, even when the clock is behind. */
export function getEditTimestamp(previousRecord: SyncRecord | undefined, nowMs: number): string {
  const previousMs = previousRecord ? Date.parse(previousRecord.updatedAt) : 0;
  return new Date(Math.max(nowMs, previousMs + 1)).toISOString();
}
