import {
  COLLECTION_NAMES,
  type CollectionName,
  recordIdSchema,
  type SyncEntry,
  type SyncRecord,
  syncRecordSchemas,
  type SyncResponse,
} from '@arrivolt/core';
import { z } from 'zod';

import { requireWrites, type SyncCollections } from './localData';
import { mergeEntries } from './mergeEntries';
import type { Upload } from './uploadBatch';

interface Exchange {
  uploads: Upload[];
  response: SyncResponse;
  reportError: (error: Error) => void;
}

interface ParsedRecords {
  receivedRecords: SyncRecord[];
  invalidIds: string[];
}

const identifiedRecordSchema = z.object({ id: recordIdSchema });

function filterByCollection<Item extends { collection: CollectionName }>(
  items: Item[],
  name: CollectionName
): Item[] {
  return items.filter(({ collection }) => collection === name);
}

/** A record from a newer app version can fail its schema. */
function parseRecords(entries: SyncEntry[]): ParsedRecords {
  const parsedRecords: ParsedRecords = { receivedRecords: [], invalidIds: [] };
  for (const { collection, record } of entries) {
    const result = syncRecordSchemas[collection].safeParse(record);
    if (result.success) parsedRecords.receivedRecords.push(result.data);
    else parsedRecords.invalidIds.push(identifiedRecordSchema.parse(record).id);
  }
  return parsedRecords;
}

export function applyResponse(
  collections: SyncCollections,
  { uploads, response, reportError }: Exchange
): Promise<void> {
  return requireWrites(
    COLLECTION_NAMES.map((name) => {
      const { receivedRecords, invalidIds } = parseRecords(
        filterByCollection(response.records, name)
      );
      if (invalidIds.length > 0) {
        reportError(new Error(`/sync returned an invalid record in the collection ${name}`));
      }
      const updates = mergeEntries(collections[name].getEntries(), {
        sentRecords: filterByCollection(uploads, name).map(({ record }) => record),
        receivedRecords,
        invalidIds,
        rejectedRecords: filterByCollection(response.rejectedRecords, name),
        serverTime: response.serverTime,
      });
      return collections[name].putEntries(updates);
    })
  );
}
