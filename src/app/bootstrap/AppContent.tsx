import type { ReactElement } from 'react';

import { useAutoSync } from '@/features/sync-data';

import { AppNavigator } from '../navigation/AppNavigator';
import { useAppSubscriptions } from './useAppSubscriptions';
import { useLaunch } from './useLaunch';
import { useSessionExpiryToast } from './useSessionExpiryToast';

/** Renders nothing, under the splash screen, until the language and first screen are known. */
export function AppContent(): ReactElement | null {
  // Subscribes first, because loading can report a storage error.
  useAppSubscriptions();
  const { isLoaded } = useLaunch();
  return isLoaded ? <LoadedApp /> : null;
}

function LoadedApp(): ReactElement {
  useAutoSync();
  useSessionExpiryToast();
  return <AppNavigator />;
}
