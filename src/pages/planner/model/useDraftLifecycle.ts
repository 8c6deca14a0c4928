import { useEffect } from 'react';
import { AppState } from 'react-native';

import { applyDraftDefaults, expireDraftValues, flushDraft } from '@/entities/trip';

import { useDraftDefaults } from './useDraftDefaults';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Keeps the draft consistent with the preferences, the clock and the app's state. */
export function useDraftLifecycle(): void {
  const defaults = useDraftDefaults();

  useEffect(() => applyDraftDefaults(defaults), [defaults]);

  useEffect(() => {
    const timer = setInterval(expireDraftValues, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') expireDraftValues();
      else flushDraft();
    });
    return () => subscription.remove();
  }, []);
}
