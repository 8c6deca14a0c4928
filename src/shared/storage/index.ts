export { createRecordCollection, type EntryCollection } from './recordCollection';
export {
  createRecoveryTombstone,
  getEditTimestamp,
  isTombstone,
  type RecordEntry,
} from './recordEntry';
export { subscribeToStorageErrors } from './storageError';
export { createStoredValue, type StoredValue } from './storedValue';
export { createVersionedStorage, type VersionedStorage } from './versionedStorage';
