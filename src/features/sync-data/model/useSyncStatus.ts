import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useIsOffline } from '@/shared/api';

import { appSyncClient } from './appSyncClient';
import type { SyncStatus } from './syncStatus';

export function useSyncStatus(): SyncStatus {
  const isOffline = useIsOffline();
  const getStableStatus = useShallow(appSyncClient.getStatus);
  return useSyncExternalStore(appSyncClient.subscribeToStatus, () =>
    getStableStatus({ isOffline })
  );
}
