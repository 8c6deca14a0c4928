import { ApiError } from '@arrivolt/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { VersionedStorage } from '@/shared/storage';

import { createStoredLink } from './accountLink';
import {
  type ConflictResolution,
  pauseAccount,
  resumeAccount,
  switchAccount,
  unlinkAccount,
} from './accountTransitions';
import type { SyncCollections } from './localData';
import { runSync } from './runSync';
import { isCurrentSession, type SyncClientState, type SyncSession } from './syncContext';
import { getSyncStatus, type SyncStatus } from './syncStatus';

type Subscribe = (listener: () => void) => () => void;

interface SyncClientOptions {
  collections: SyncCollections;
  storage?: VersionedStorage;
}

interface SyncClient {
  /** Never rejects, like `resumeSync` and `resolveAccountConflict`: it sets the state `failed`. */
  syncNow: () => Promise<void>;
  /** Ends the pause that follows a deletion of the cloud data, and uploads every record again. */
  resumeSync: () => Promise<void>;
  resolveAccountConflict: (resolution: ConflictResolution) => Promise<void>;
  /** Keeps the local data and pauses sync. */
  deleteCloudData: () => Promise<void>;
  /** Turns the local data of the deleted account `userId` into a guest's data. */
  unlinkAccount: (userId: string) => Promise<void>;
  load: () => Promise<void>;
  setSession: (session: SyncSession | null) => void;
  getStatus: (options?: { isOffline: boolean }) => SyncStatus;
  subscribeToStatus: Subscribe;
  subscribeToRecords: Subscribe;
}

function combineSubscriptions(sources: { subscribe: Subscribe }[]): Subscribe {
  return (listener) => {
    const unsubscribeCallbacks = sources.map((source) => source.subscribe(listener));
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  };
}

/** Runs one action at a time. */
export function createSyncClient({ collections, storage }: SyncClientOptions): SyncClient {
  const store = createStore<SyncClientState>(() => ({
    session: null,
    link: null,
    activity: 'idle',
  }));
  const context = { collections, store, storedLink: createStoredLink(storage) };
  const mutex = new Mutex();

  /** The action belongs to the session in which it was requested, and is dropped if that ends. */
  async function enqueueSync(prepareAccount?: (userId: string) => Promise<void>): Promise<void> {
    const { session } = store.getState();
    await mutex.runExclusive(async () => {
      if (!session || !isCurrentSession(context, session)) return;
      store.setState({ activity: 'syncing' });
      try {
        await prepareAccount?.(session.userId);
        await runSync(context, session);
        store.setState({ activity: 'idle' });
      } catch (error) {
        if (!(error instanceof ApiError)) session.reportError(error);
        store.setState({ activity: isCurrentSession(context, session) ? 'failed' : 'idle' });
      }
    });
  }

  async function deleteCloudData(): Promise<void> {
    const { session } = store.getState();
    if (!session) throw new ApiError('unauthenticated', 'deleteCloudData requires a session');
    await mutex.runExclusive(async () => {
      await session.api.deleteCloudData(session.userId);
      await pauseAccount(context, session.userId);
    });
  }

  return {
    load: async () => store.setState({ link: await context.storedLink.read() }),
    setSession: (session) => store.setState({ session, activity: 'idle' }),
    getStatus: ({ isOffline } = { isOffline: false }) => getSyncStatus(context, isOffline),
    subscribeToStatus: combineSubscriptions([store, ...Object.values(collections)]),
    subscribeToRecords: combineSubscriptions(Object.values(collections)),
    syncNow: () => enqueueSync(),
    resumeSync: () => enqueueSync((userId) => resumeAccount(context, userId)),
    resolveAccountConflict: (resolution) =>
      enqueueSync((userId) => switchAccount(context, userId, resolution)),
    deleteCloudData,
    unlinkAccount: (userId) => mutex.runExclusive(() => unlinkAccount(context, userId)),
  };
}
