import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useStore } from 'zustand';

import { type Formatter, getFormatter } from '@/shared/format';

import { getPreferences, preferencesCollection } from './preferencesStore';

/** Combines the app's language with the device's region: English in Germany has a 24-hour clock. */
export function useFormatter(): Formatter {
  const [regionCode] = useState(() => getLocales()[0].regionCode);
  // `usePreferences` would render every mounted screen on each step of the default reserve slider.
  return useStore(preferencesCollection.store, () => {
    const { language, units } = getPreferences();
    return getFormatter({ locale: regionCode ? `${language}-${regionCode}` : language, units });
  });
}
