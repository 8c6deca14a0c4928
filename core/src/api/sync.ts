import { z } from 'zod';

import { preferencesSchema } from '../schemas/preferences';
import { timestampSchema, tombstoneSchema } from '../schemas/record';
import { tripPlanSchema } from '../schemas/tripPlan';
import { vehicleSchema } from '../schemas/vehicle';

export const SYNC_PAGE_SIZE = 200;
export const COLLECTION_NAMES = ['vehicles', 'trips', 'prefs'] as const;

const collectionNameSchema = z.enum(COLLECTION_NAMES);

export const syncRecordSchemas = {
  vehicles: tombstoneSchema.or(vehicleSchema),
  trips: tombstoneSchema.or(tripPlanSchema),
  prefs: tombstoneSchema.or(preferencesSchema),
};

/** Each `record` is validated alone, so that an invalid one blocks no other. */
const syncEntrySchema = z.object({ collection: collectionNameSchema, record: z.unknown() });

const rejectedRecordSchema = z.object({
  collection: collectionNameSchema,
  id: z.string().nullable(),
  reason: z.enum(['invalidRecord', 'futureTimestamp']),
});

export const syncRequestSchema = z.object({
  /** The cursor of the previous response, or null to receive every record. */
  lastSyncAt: timestampSchema.nullable(),
  records: z.array(syncEntrySchema).max(SYNC_PAGE_SIZE),
});

export const syncResponseSchema = z.object({
  records: z.array(syncEntrySchema),
  rejectedRecords: z.array(rejectedRecordSchema),
  hasMore: z.boolean(),
  lastSyncAt: timestampSchema,
  serverTime: timestampSchema,
});

export type CollectionName = z.infer<typeof collectionNameSchema>;
export type SyncEntry = z.infer<typeof syncEntrySchema>;
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** The fields that every synced record and tombstone has. */
export interface SyncRecord {
  id: string;
  updatedAt: string;
}

/** Each call rejects with `unauthenticated`, and sends nothing, unless `userId` is signed in. */
export interface SyncApi {
  syncRecords: (userId: string, request: SyncRequest) => Promise<SyncResponse>;
  deleteCloudData: (userId: string) => Promise<void>;
}

export function isNewerRecord(record: SyncRecord, otherRecord: SyncRecord): boolean {
  return Date.parse(record.updatedAt) > Date.parse(otherRecord.updatedAt);
}
