import { timestampSchema } from '@arrivolt/core';
import { z } from 'zod';

import { createStoredValue, type StoredValue, type VersionedStorage } from '@/shared/storage';

import { countEntries, type SyncCollections } from './localData';

const accountLinkSchema = z.object({
  userId: z.string(),
  /** The server's cursor. */
  lastSyncAt: timestampSchema.nullable(),
  /** The end of the last complete sync, on the device's clock. */
  syncedAt: timestampSchema.nullable(),
  isPaused: z.boolean(),
});

/** The account that the local data belongs to. A guest's data has no link. */
export type AccountLink = z.infer<typeof accountLinkSchema>;

export function createAccountLink(userId: string): AccountLink {
  return { userId, lastSyncAt: null, syncedAt: null, isPaused: false };
}

export function createStoredLink(storage?: VersionedStorage): StoredValue<AccountLink> {
  return createStoredValue({ key: 'accountLink', version: 1, schema: accountLinkSchema, storage });
}

export function hasAccountConflict(
  userId: string,
  link: AccountLink | null,
  collections: SyncCollections
): boolean {
  // Synced entries without a link mean that the link was unreadable, so their owner is unknown.
  return link ? link.userId !== userId : countEntries(collections, 'synced') > 0;
}
