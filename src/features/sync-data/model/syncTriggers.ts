import { debounce } from 'es-toolkit/function/debounce';
import { AppState } from 'react-native';

import { appSyncClient } from './appSyncClient';

/** Joins a burst of edits, such as a slider's steps, into one request. */
const EDIT_DEBOUNCE_MS = 2000;
const RETRY_INTERVAL_MS = 60_000;

function syncPendingChanges(): void {
  if (appSyncClient.getStatus().pendingCount > 0) void appSyncClient.syncNow();
}

function syncAfterEdits(): () => void {
  const scheduleSync = debounce(syncPendingChanges, EDIT_DEBOUNCE_MS);
  const unsubscribe = appSyncClient.subscribeToRecords(scheduleSync);
  return () => {
    unsubscribe();
    scheduleSync.cancel();
  };
}

/** A phone resumes an app far more often than it launches it. */
function syncOnForeground(): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void appSyncClient.syncNow();
  });
  return () => subscription.remove();
}

function syncAfterFailures(): () => void {
  const intervalId = setInterval(() => {
    if (appSyncClient.getStatus().state === 'failed') void appSyncClient.syncNow();
  }, RETRY_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the function that stops the triggers. */
export function startSyncTriggers(): () => void {
  const stopCallbacks = [syncAfterEdits(), syncOnForeground(), syncAfterFailures()];
  return () => stopCallbacks.forEach((stopTrigger) => stopTrigger());
}
