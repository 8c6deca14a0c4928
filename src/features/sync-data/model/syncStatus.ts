import { hasAccountConflict } from './accountLink';
import { countEntries } from './localData';
import type { SyncContext } from './syncContext';

export type SyncState =
  'synced' | 'pending' | 'syncing' | 'offline' | 'failed' | 'paused' | 'accountConflict';

export interface SyncStatus {
  state: SyncState;
  pendingCount: number;
  /** The records that fail the server's schema or the app's. Each launch tries them again. */
  rejectedCount: number;
  /** The end of the signed-in account's last complete sync on this device. */
  syncedAt: string | null;
}

export function getSyncStatus({ store, collections }: SyncContext, isOffline: boolean): SyncStatus {
  const { session, link, activity } = store.getState();
  const pendingCount = countEntries(collections, 'queued');
  const syncedAt = link && link.userId === session?.userId ? link.syncedAt : null;

  function getState(): SyncState {
    if (session && hasAccountConflict(session.userId, link, collections)) return 'accountConflict';
    if (link?.isPaused) return 'paused';
    if (isOffline) return 'offline';
    if (activity !== 'idle') return activity;
    return pendingCount > 0 || syncedAt === null ? 'pending' : 'synced';
  }

  return {
    state: getState(),
    pendingCount,
    rejectedCount: countEntries(collections, 'rejected'),
    syncedAt,
  };
}
