import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { getPreferences, loadPreferences } from '@/entities/preferences';
import { setAccount } from '@/entities/session';
import { loadTrips } from '@/entities/trip';
import { loadVehicles } from '@/entities/vehicle';
import { loadSyncState } from '@/features/sync-data';
import { useDependencies } from '@/shared/dependencies';
import { i18n } from '@/shared/i18n';
import { subscribeToStorageErrors } from '@/shared/storage';
import { showToast } from '@/shared/ui';

async function loadStoredData(): Promise<void> {
  // If the preferences cannot be read, the crash screen appears in the device's language.
  await i18n.changeLanguage(getPreferences().language);
  // A storage error's message and a new draft's defaults both depend on the preferences.
  await loadPreferences();
  await Promise.all([loadVehicles(), loadTrips(), loadSyncState()]);
}

/** Connects the stores to the dependencies, and loads the stored data and the icon font. */
export function useLaunch(): { isLoaded: boolean } {
  const { auth, crashReporter, subscribeToConnectivity } = useDependencies();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => auth.subscribeToAccount((account) => void setAccount(account)), [auth]);

  useEffect(
    () => onlineManager.setEventListener(subscribeToConnectivity),
    [subscribeToConnectivity]
  );

  useEffect(
    () =>
      subscribeToStorageErrors((error) => {
        crashReporter.reportError(error);
        const messageKey = error.kind === 'writeFailed' ? 'writeFailed' : 'readFailed';
        showToast(i18n.t(`common.storage.${messageKey}`), 'error');
      }),
    [crashReporter]
  );

  useEffect(() => {
    Promise.all([loadStoredData(), MaterialCommunityIcons.loadFont()]).then(
      () => setIsLoaded(true),
      showBoundary
    );
  }, [showBoundary]);

  return { isLoaded };
}
