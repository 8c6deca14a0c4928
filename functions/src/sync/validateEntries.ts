import {
  type CollectionName,
  type RejectedRecord,
  type SyncEntry,
  type SyncRecord,
  syncRecordSchemas,
} from '@arrivolt/core';
import { z } from 'zod';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

const identifiedRecordSchema = z.object({ id: z.string() });

export interface ValidEntry {
  collection: CollectionName;
  record: SyncRecord;
  isFutureStamped: boolean;
}

interface ValidationResult {
  validEntries: ValidEntry[];
  rejectedRecords: RejectedRecord[];
}

/** A valid record keeps only the fields of its schema. */
export function validateEntries(entries: SyncEntry[], nowMs: number): ValidationResult {
  const validEntries: ValidEntry[] = [];
  const rejectedRecords: RejectedRecord[] = [];

  for (const { collection, record } of entries) {
    const result = syncRecordSchemas[collection].safeParse(record);
    if (!result.success) {
      const id = identifiedRecordSchema.safeParse(record).data?.id ?? null;
      rejectedRecords.push({ collection, id, reason: 'invalidRecord' });
      continue;
    }
    const isFutureStamped = Date.parse(result.data.updatedAt) > nowMs + MAX_CLOCK_SKEW_MS;
    if (isFutureStamped) {
      rejectedRecords.push({ collection, id: result.data.id, reason: 'futureTimestamp' });
    }
    validEntries.push({ collection, record: result.data, isFutureStamped });
  }
  return { validEntries, rejectedRecords };
}
