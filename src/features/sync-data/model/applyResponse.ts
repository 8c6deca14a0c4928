import {
  COLLECTION_NAMES,
  type CollectionName,
  type SyncEntry,
  type SyncRecord,
  syncRecordSchemas,
  type SyncResponse,
} from '@arrivolt/core';

import { requireWrites, type SyncCollections } from './localData';
import { mergeEntries } from './mergeEntries';
import type { Upload } from './uploadBatch';

interface Exchange {
  uploads: Upload[];
  response: SyncResponse;
  reportError: (error: Error) => void;
}

function filterByCollection<Item extends { collection: CollectionName }>(
  items: Item[],
  name: CollectionName
): Item[] {
  return items.filter(({ collection }) => collection === name);
}

/** Skips and reports a record that fails its schema, such as one from a newer app version. */
function parseRecords(entries: SyncEntry[], reportError: Exchange['reportError']): SyncRecord[] {
  const records: SyncRecord[] = [];
  for (const { collection, record } of entries) {
    const result = syncRecordSchemas[collection].safeParse(record);
    if (result.success) records.push(result.data);
    else reportError(new Error(`/sync returned an invalid record in collection "${collection}"`));
  }
  return records;
}

export function applyResponse(
  collections: SyncCollections,
  { uploads, response, reportError }: Exchange
): Promise<void> {
  return requireWrites(
    COLLECTION_NAMES.map((name) => {
      const updates = mergeEntries(collections[name].getEntries(), {
        sentRecords: filterByCollection(uploads, name).map(({ record }) => record),
        receivedRecords: parseRecords(filterByCollection(response.records, name), reportError),
        rejectedRecords: filterByCollection(response.rejectedRecords, name),
        serverTime: response.serverTime,
      });
      return collections[name].putEntries(updates);
    })
  );
}
