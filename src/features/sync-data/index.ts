export {
  deleteCloudData,
  loadSyncState,
  resolveAccountConflict,
  resumeSync,
  syncNow,
  unlinkAccount,
} from './model/appSyncClient';
export type { SyncState, SyncStatus } from './model/syncStatus';
export { useAutoSync } from './model/useAutoSync';
export { useSyncStatus } from './model/useSyncStatus';
