import { debounce } from 'es-toolkit/function';
import { AppState } from 'react-native';

import { appSyncClient } from './appSyncClient';

/** Joins a burst of edits, such as a slider's steps, into one request. */
const EDIT_DEBOUNCE_MS = 2000;

function syncPendingChanges(): void {
  if (appSyncClient.getStatus().pendingCount > 0) void appSyncClient.syncNow();
}

/** Returns the function that unsubscribes, like `syncOnForeground`. */
export function syncAfterEdits(): () => void {
  const scheduleSync = debounce(syncPendingChanges, EDIT_DEBOUNCE_MS);
  const unsubscribe = appSyncClient.subscribeToRecords(scheduleSync);
  return () => {
    unsubscribe();
    scheduleSync.cancel();
  };
}

/** A phone resumes an app far more often than it launches it. */
export function syncOnForeground(): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void appSyncClient.syncNow();
  });
  return () => subscription.remove();
}
