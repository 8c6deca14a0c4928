import { COLLECTION_NAMES } from '@arrivolt/core';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getNextSequenceMs, getUserRef, readUserDocument } from './userDocument';

const DELETE_BATCH_SIZE = 500;

/** Each batch is a transaction, so a document that a concurrent sync stores again survives. */
async function deleteMatchingDocuments(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await query.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.select().limit(DELETE_BATCH_SIZE));
      for (const doc of docs) transaction.delete(doc.ref);
      return docs.length;
    });
  } while (deletedCount === DELETE_BATCH_SIZE);
}

/** Deletes the records of `uid`. The user document stays, so that older cursors are refused. */
export async function deleteCloudData(firestore: Firestore, uid: string): Promise<void> {
  const userRef = getUserRef(firestore, uid);
  const deletedAtMs = await firestore.runTransaction(async (transaction) => {
    const sequenceMs = getNextSequenceMs(await readUserDocument(transaction, userRef));
    const user = { lastSequenceMs: sequenceMs, deletedAtMs: sequenceMs };
    transaction.set(userRef, user, { merge: true });
    return sequenceMs;
  });

  for (const collection of COLLECTION_NAMES) {
    await deleteMatchingDocuments(
      userRef.collection(collection).where('sequenceMs', '<=', deletedAtMs)
    );
  }
}
