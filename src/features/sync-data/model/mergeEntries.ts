import { isNewerRecord, type RejectedRecord, type SyncRecord } from '@arrivolt/core';

import { createRecoveryTombstone, getEditTimestamp, type RecordEntry } from '@/shared/storage';

/** The part of a request and its response that concerns one collection. */
interface CollectionExchange {
  sentRecords: SyncRecord[];
  receivedRecords: SyncRecord[];
  /** The ids of the received records that fail this app's schema. */
  invalidIds: string[];
  rejectedRecords: RejectedRecord[];
  serverTime: string;
}

function canOverwrite(entry: RecordEntry | undefined, receivedRecord: SyncRecord): boolean {
  if (entry?.syncStatus === 'rejected') return isNewerRecord(receivedRecord, entry.record);
  return entry?.syncStatus !== 'queued';
}

/** Returns the entries that the exchange adds to `entries` or changes. */
export function mergeEntries(
  entries: ReadonlyMap<string, RecordEntry>,
  { sentRecords, receivedRecords, invalidIds, rejectedRecords, serverTime }: CollectionExchange
): RecordEntry[] {
  const receivedRecordsById = new Map(receivedRecords.map((record) => [record.id, record]));
  const rejectionReasonsById = new Map(rejectedRecords.map(({ id, reason }) => [id, reason]));
  const updates = new Map<string, RecordEntry>();

  for (const record of sentRecords) {
    const { id } = record;
    const wasEditedSinceSending = entries.get(id)?.record.updatedAt !== record.updatedAt;
    if (wasEditedSinceSending) continue;

    const rejectionReason = rejectionReasonsById.get(id);
    if (rejectionReason === 'futureTimestamp') {
      // The stored version can itself be minutes ahead of serverTime, and must still lose.
      const updatedAt = getEditTimestamp(receivedRecordsById.get(id), Date.parse(serverTime));
      updates.set(id, { record: { ...record, updatedAt }, syncStatus: 'queued' });
    } else {
      updates.set(id, { record, syncStatus: rejectionReason ? 'rejected' : 'synced' });
    }
  }

  for (const [id, record] of receivedRecordsById) {
    if (canOverwrite(updates.get(id) ?? entries.get(id), record)) {
      updates.set(id, { record, syncStatus: 'synced' });
    }
  }

  // The cursor has passed these records. Uploading the older local version requests them again.
  for (const id of invalidIds) {
    const entry = updates.get(id) ?? entries.get(id);
    if (entry?.syncStatus === 'queued') continue;
    const record = entry?.record ?? createRecoveryTombstone(id);
    updates.set(id, { record, syncStatus: 'rejected' });
  }
  return [...updates.values()];
}
