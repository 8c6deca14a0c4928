import { COLLECTION_NAMES, SYNC_PAGE_SIZE, type SyncEntry } from '@arrivolt/core';
import { sortBy } from 'es-toolkit/array';
import type { DocumentReference } from 'firebase-admin/firestore';

import { recordDocumentSchema } from './recordDocument';

interface SequenceRange {
  afterMs: number;
  throughMs: number;
}

interface ChangePage {
  entries: SyncEntry[];
  hasMore: boolean;
  cursorMs: number;
}

/** Returns the first `SYNC_PAGE_SIZE` records of the range, across collections, in sequence order. */
export async function readChangePage(
  userRef: DocumentReference,
  { afterMs, throughMs }: SequenceRange
): Promise<ChangePage> {
  const changesByCollection = await Promise.all(
    COLLECTION_NAMES.map(async (collection) => {
      const { docs } = await userRef
        .collection(collection)
        .where('sequenceMs', '>', afterMs)
        .where('sequenceMs', '<=', throughMs)
        .orderBy('sequenceMs')
        .limit(SYNC_PAGE_SIZE + 1)
        .get();
      return docs.map((doc) => ({ collection, ...recordDocumentSchema.parse(doc.data()) }));
    })
  );
  const changes = sortBy(changesByCollection.flat(), ['sequenceMs']);
  const page = changes.slice(0, SYNC_PAGE_SIZE);
  const lastChange = page.at(-1);
  const hasMore = changes.length > page.length;

  return {
    entries: page.map(({ collection, record }) => ({ collection, record })),
    hasMore,
    cursorMs: hasMore && lastChange ? lastChange.sequenceMs : throughMs,
  };
}
