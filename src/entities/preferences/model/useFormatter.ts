import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { type Formatter, getFormatter } from '@/shared/format';

import { usePreferences } from './preferencesStore';

/** Combines the app's language with the device's region: English in Germany has a 24-hour clock. */
export function useFormatter(): Formatter {
  const { language, units } = usePreferences();
  const [regionCode] = useState(() => getLocales()[0].regionCode);
  return getFormatter({ locale: regionCode ? `${language}-${regionCode}` : language, units });
}
