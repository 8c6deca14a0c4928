import { appSyncClient } from './appSyncClient';
import type { SyncActions } from './syncClient';

export function useSyncActions(): SyncActions {
  return appSyncClient;
}
