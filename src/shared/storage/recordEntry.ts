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

/**
 * Returns the entries that stand in for unreadable records. A tombstone stamped with the epoch
 * loses every conflict, so the server answers it with the cloud copy of the record.
 */
export function createRecoveryEntries(ids: string[]): RecordEntry[] {
  const updatedAt = new Date(0).toISOString();
  return ids
    .filter((id) => recordIdSchema.safeParse(id).success)
    .map((id) => ({ record: { id, updatedAt, deleted: true }, syncStatus: 'queued' }));
}

/** An edit is newer than the version that it replaces, even when the clock is behind. */
export function getEditTimestamp(previousRecord: SyncRecord | undefined, nowMs: number): string {
  const previousMs = previousRecord ? Date.parse(previousRecord.updatedAt) : 0;
  return new Date(Math.max(nowMs, previousMs + 1)).toISOString();
}
