export { loadSyncState } from './model/appSyncClient';
export type { SyncState, SyncStatus } from './model/syncStatus';
export { useAutoSync } from './model/useAutoSync';
export { useSyncActions } from './model/useSyncActions';
export { useSyncStatus } from './model/useSyncStatus';
