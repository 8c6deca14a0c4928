import { z } from 'zod';

import { timestampSchema } from '../schemas/record';

export const SYNC_PAGE_SIZE = 200;

const collectionNameSchema = z.enum(['vehicles', 'trips', 'prefs']);

/** Each `record` is validated alone, so that an invalid one blocks no other. */
const syncEntrySchema = z.object({ collection: collectionNameSchema, record: z.unknown() });

export const syncRequestSchema = z.object({
  lastSyncAt: timestampSchema.nullable(),
  records: z.array(syncEntrySchema).max(SYNC_PAGE_SIZE),
});

export const syncResponseSchema = z.object({
  records: z.array(syncEntrySchema),
  rejectedRecords: z.array(
    z.object({
      collection: collectionNameSchema,
      id: z.string().nullable(),
      reason: z.enum(['invalidRecord', 'futureTimestamp']),
    })
  ),
  hasMore: z.boolean(),
  lastSyncAt: timestampSchema,
  serverTime: timestampSchema,
});

export type CollectionName = z.infer<typeof collectionNameSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export interface SyncApi {
  syncRecords: (request: SyncRequest) => Promise<SyncResponse>;
  deleteCloudData: () => Promise<void>;
}
