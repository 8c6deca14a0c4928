import { isNewerRecord, type SyncEntry, type SyncRecord } from '@arrivolt/core';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { recordDocumentSchema } from './recordDocument';
import { getNextSequenceMs, type UserDocument } from './userDocument';
import type { ValidEntry } from './validateEntries';

interface UserTransaction {
  transaction: Transaction;
  userRef: DocumentReference;
  user: UserDocument;
}

interface StoreResult extends UserDocument {
  /** The stored records that an upload did not replace. */
  retainedEntries: SyncEntry[];
}

function getRecordRef(userRef: DocumentReference, entry: ValidEntry): DocumentReference {
  return userRef.collection(entry.collection).doc(entry.record.id);
}

async function readRecordsByPath(
  { transaction, userRef, user }: UserTransaction,
  entries: ValidEntry[]
): Promise<Map<string, SyncRecord>> {
  const recordsByPath = new Map<string, SyncRecord>();
  if (entries.length === 0) return recordsByPath;

  const recordRefs = entries.map((entry) => getRecordRef(userRef, entry));
  for (const snapshot of await transaction.getAll(...recordRefs)) {
    if (!snapshot.exists) continue;
    const { sequenceMs, record } = recordDocumentSchema.parse(snapshot.data());
    // A deletion that is in progress, or was interrupted, leaves older documents behind.
    if (sequenceMs > user.deletedAtMs) recordsByPath.set(snapshot.ref.path, record);
  }
  return recordsByPath;
}

/** Stores each new or strictly newer record under its own sequence value. */
export async function storeEntries(
  userTransaction: UserTransaction,
  entries: ValidEntry[]
): Promise<StoreResult> {
  const { transaction, userRef, user } = userTransaction;
  const recordsByPath = await readRecordsByPath(userTransaction, entries);
  const retainedEntries: SyncEntry[] = [];
  let lastSequenceMs = getNextSequenceMs(user);

  for (const entry of entries) {
    const recordRef = getRecordRef(userRef, entry);
    const storedRecord = recordsByPath.get(recordRef.path);
    const isNewer = !storedRecord || isNewerRecord(entry.record, storedRecord);
    if (isNewer && !entry.isFutureStamped) {
      lastSequenceMs += 1;
      transaction.set(recordRef, { sequenceMs: lastSequenceMs, record: entry.record });
      recordsByPath.set(recordRef.path, entry.record);
    } else if (storedRecord) {
      retainedEntries.push({ collection: entry.collection, record: storedRecord });
    }
  }

  const updatedUser = { ...user, lastSequenceMs };
  transaction.set(userRef, updatedUser, { merge: true });
  return { ...updatedUser, retainedEntries };
}
