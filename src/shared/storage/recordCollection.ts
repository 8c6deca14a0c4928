import type { CollectionName, SyncRecord } from '@arrivolt/core';
import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deviceStorage } from './deviceStorage';
import type { StorageFormat } from './envelope';
import {
  createEntrySchema,
  createRecoveryEntries,
  getEditTimestamp,
  isTombstone,
  type RecordEntry,
  requeueIfRejected,
} from './recordEntry';
import type { VersionedStorage } from './versionedStorage';

interface RecordCollectionOptions<Item> extends StorageFormat<Item> {
  name: CollectionName;
  storage?: VersionedStorage;
  getNowMs?: () => number;
}

interface CollectionState<Item> {
  /** Excludes tombstones, and is sorted by id. */
  records: Item[];
  entries: ReadonlyMap<string, RecordEntry<Item>>;
}

/** The sync client's view of a collection: its writes keep `updatedAt` as given. */
export interface EntryCollection {
  getEntries: () => ReadonlyMap<string, RecordEntry>;
  putEntries: (entries: RecordEntry[]) => Promise<boolean>;
  /** Removes entries without leaving tombstones. */
  purgeEntries: (ids: string[]) => Promise<boolean>;
  subscribe: (listener: () => void) => () => void;
}

/** A write updates `store` at once, and resolves to false when it could not be persisted. */
interface RecordCollection<Item> extends EntryCollection {
  store: StoreApi<CollectionState<Item>>;
  load: () => Promise<void>;
  getRecord: (id: string) => Item | undefined;
  saveRecord: (record: Omit<Item, 'updatedAt'> & { id: string }) => Promise<boolean>;
  deleteRecord: (id: string) => Promise<boolean>;
}

function createState<Item extends SyncRecord>(entries: RecordEntry<Item>[]): CollectionState<Item> {
  const entriesById = new Map(entries.map((entry) => [entry.record.id, entry]));
  const records = [...entriesById.values()].flatMap(({ record }) =>
    isTombstone(record) ? [] : [record]
  );
  return { records: sortBy(records, ['id']), entries: entriesById };
}

export function createRecordCollection<Item extends SyncRecord>({
  name,
  version,
  schema,
  storage = deviceStorage,
  getNowMs = () => Date.now(),
}: RecordCollectionOptions<Item>): RecordCollection<Item> {
  const keyPrefix = `${name}/`;
  const entryFormat = { version, schema: createEntrySchema(schema) };
  const store = createStore(() => createState<Item>([]));
  const failedWriteIds = new Set<string>();

  function getEntries(): CollectionState<Item>['entries'] {
    return store.getState().entries;
  }

  async function persistEntry(id: string): Promise<boolean> {
    const entry = getEntries().get(id);
    const isPersisted = entry
      ? await storage.writeValue(keyPrefix + id, version, entry)
      : await storage.removeValue(keyPrefix + id);
    if (isPersisted) failedWriteIds.delete(id);
    else failedWriteIds.add(id);
    return isPersisted;
  }

  /** Also retries the earlier writes that failed. */
  async function persistEntries(ids: string[]): Promise<boolean> {
    await Promise.all(union(ids, [...failedWriteIds]).map(persistEntry));
    return !ids.some((id) => failedWriteIds.has(id));
  }

  /** An unchanged record keeps its identity, so that a sync does not reset a form that shows it. */
  function parseEntry(entry: RecordEntry): RecordEntry<Item> {
    const { record, syncStatus } = entryFormat.schema.parse(entry);
    const currentRecord = getEntries().get(record.id)?.record;
    const isUnchanged = currentRecord && JSON.stringify(currentRecord) === JSON.stringify(record);
    return { record: isUnchanged ? currentRecord : record, syncStatus };
  }

  function putEntries(entries: RecordEntry[]): Promise<boolean> {
    const validEntries = entries.map(parseEntry);
    if (validEntries.length > 0) {
      store.setState(createState([...getEntries().values(), ...validEntries]));
    }
    return persistEntries(validEntries.map(({ record }) => record.id));
  }

  function purgeEntries(ids: string[]): Promise<boolean> {
    const remainingEntries = new Map(getEntries());
    for (const id of ids) remainingEntries.delete(id);
    store.setState(createState([...remainingEntries.values()]));
    return persistEntries(ids);
  }

  function queueEdit(record: { id: string; deleted?: unknown }): Promise<boolean> {
    const updatedAt = getEditTimestamp(getEntries().get(record.id)?.record, getNowMs());
    return putEntries([{ record: { ...record, updatedAt }, syncStatus: 'queued' }]);
  }

  async function load(): Promise<void> {
    const { values, movedKeys } = await storage.readValues(keyPrefix, entryFormat);
    failedWriteIds.clear();
    store.setState(createState(values.map(requeueIfRejected)));
    await putEntries(createRecoveryEntries(movedKeys.map((key) => key.slice(keyPrefix.length))));
  }

  return {
    store,
    load,
    getRecord: (id) => store.getState().records.find((record) => record.id === id),
    saveRecord: queueEdit,
    deleteRecord: (id) => queueEdit({ id, deleted: true }),
    getEntries,
    putEntries,
    purgeEntries,
    subscribe: store.subscribe,
  };
}
