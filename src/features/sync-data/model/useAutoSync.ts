import { useEffect } from 'react';

import { useAccount } from '@/entities/session';
import { useIsOffline } from '@/shared/api';
import { useDependencies } from '@/shared/dependencies';

import { appSyncClient } from './appSyncClient';
import { startSyncTriggers } from './syncTriggers';

/** Syncs on launch, sign-in and reconnect, on return to the app, and after an edit or a failure. */
export function useAutoSync(): void {
  const { api, crashReporter } = useDependencies();
  const userId = useAccount()?.userId;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!userId) return;
    appSyncClient.setSession({ userId, api, reportError: crashReporter.reportError });
    return () => appSyncClient.setSession(null);
  }, [userId, api, crashReporter]);

  useEffect(() => {
    if (!userId || isOffline) return;
    void appSyncClient.syncNow();
    return startSyncTriggers();
  }, [userId, isOffline]);
}
