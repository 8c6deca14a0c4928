import {
  COLLECTION_NAMES,
  type CollectionName,
  SYNC_PAGE_SIZE,
  type SyncRecord,
} from '@arrivolt/core';

import { listEntries, type SyncCollections } from './localData';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a request body stays under 1 MB. */
const MAX_BATCH_JSON_LENGTH = 300_000;

export interface Upload {
  collection: CollectionName;
  record: SyncRecord;
}

function listQueuedUploads(collections: SyncCollections): Upload[] {
  return COLLECTION_NAMES.flatMap((collection) =>
    listEntries(collections[collection])
      .filter(({ syncStatus }) => syncStatus === 'queued')
      .map(({ record }) => ({ collection, record }))
  );
}

/** Returns as many queued records as fit into one request. */
export function selectUploadBatch(collections: SyncCollections): Upload[] {
  const batch: Upload[] = [];
  let jsonLength = 0;
  for (const upload of listQueuedUploads(collections).slice(0, SYNC_PAGE_SIZE)) {
    jsonLength += JSON.stringify(upload).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) break;
    batch.push(upload);
  }
  return batch;
}
