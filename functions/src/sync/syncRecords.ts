import { ApiError, type SyncRequest, type SyncResponse } from '@arrivolt/core';
import type { Firestore } from 'firebase-admin/firestore';

import { readChangePage } from './readChangePage';
import { storeEntries } from './storeEntries';
import { getUserRef, readUserDocument } from './userDocument';
import { validateEntries } from './validateEntries';

/** Stores the uploaded records of `uid`, and returns the next page of changes after the cursor. */
export async function syncRecords(
  firestore: Firestore,
  uid: string,
  { lastSyncAt, records }: SyncRequest
): Promise<SyncResponse> {
  const userRef = getUserRef(firestore, uid);
  const cursorMs = lastSyncAt === null ? null : Date.parse(lastSyncAt);
  const { validEntries, rejectedRecords } = validateEntries(records, Date.now());

  const { retainedEntries, lastSequenceMs, deletedAtMs } = await firestore.runTransaction(
    async (transaction) => {
      const user = await readUserDocument(transaction, userRef);
      if (cursorMs !== null && cursorMs < user.deletedAtMs) {
        throw new ApiError(
          'cloudDataDeleted',
          `lastSyncAt ${lastSyncAt} precedes the deletion of the cloud data`
        );
      }
      return storeEntries({ transaction, userRef, user }, validEntries);
    }
  );
  const page = await readChangePage(userRef, {
    afterMs: cursorMs ?? deletedAtMs,
    throughMs: lastSequenceMs,
  });

  return {
    // The page is read later, so it comes last: of two versions of a record, the last one counts.
    records: [...retainedEntries, ...page.entries],
    rejectedRecords,
    hasMore: page.hasMore,
    lastSyncAt: new Date(page.cursorMs).toISOString(),
    serverTime: new Date().toISOString(),
  };
}
