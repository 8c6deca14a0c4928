export {
  createRecordCollection,
  type EntryCollection,
  type RecordCollection,
} from './recordCollection';
export { getEditTimestamp, isTombstone, type RecordEntry } from './recordEntry';
export { StorageError, subscribeToStorageErrors } from './storageError';
export { createStoredValue, type StoredValue } from './storedValue';
export { createVersionedStorage, type VersionedStorage } from './versionedStorage';
