import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { getPreferences, loadPreferences } from '@/entities/preferences';
import { loadTrips } from '@/entities/trip';
import { loadVehicles } from '@/entities/vehicle';
import { loadSyncState } from '@/features/sync-data';
import { i18n } from '@/shared/i18n';

async function loadStoredData(): Promise<void> {
  // If the preferences cannot be read, the crash screen appears in the device's language.
  await i18n.changeLanguage(getPreferences().language);
  // A storage error's message and a new draft's defaults both depend on the preferences.
  await loadPreferences();
  await Promise.all([loadVehicles(), loadTrips(), loadSyncState()]);
}

/** Loads the stored data and the icon font. */
export function useLaunch(): { isLoaded: boolean } {
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    Promise.all([loadStoredData(), MaterialCommunityIcons.loadFont()]).then(
      () => setIsLoaded(true),
      showBoundary
    );
  }, [showBoundary]);

  return { isLoaded };
}
