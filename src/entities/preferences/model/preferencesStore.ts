import { type Preferences, preferencesSchema } from '@arrivolt/core';
import { getLocales } from 'expo-localization';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { i18n } from '@/shared/i18n';
import { createRecordCollection } from '@/shared/storage';

import { createDevicePreferences } from './devicePreferences';

type PreferencesPatch = Partial<Omit<Preferences, 'id' | 'updatedAt'>>;

export const preferencesCollection = createRecordCollection({
  name: 'prefs',
  version: 1,
  schema: preferencesSchema,
});

/** Returns the device's defaults until preferences are stored. */
export function getPreferences(): Preferences {
  const [storedPreferences] = preferencesCollection.store.getState().records;
  return storedPreferences ?? createDevicePreferences(getLocales());
}

export function usePreferences(): Preferences {
  return useStore(preferencesCollection.store, useShallow(getPreferences));
}

export function updatePreferences(patch: PreferencesPatch): void {
  void preferencesCollection.saveRecord({ ...getPreferences(), ...patch });
}

// Covers loading and sync as well as the rider's own change.
preferencesCollection.subscribe(() => {
  const { language } = getPreferences();
  if (i18n.language !== language) void i18n.changeLanguage(language);
});
