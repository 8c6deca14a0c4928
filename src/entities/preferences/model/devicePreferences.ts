import {
  DEFAULT_RESERVE_PCT,
  type Language,
  LANGUAGES,
  type Preferences,
  PREFERENCES_ID,
  type UnitSystem,
} from '@arrivolt/core';
import type { Locale } from 'expo-localization';

const FALLBACK_LANGUAGE = 'en';
const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|HK|MO|TW)\b/;

function findLanguage({ languageTag }: Locale): Language | undefined {
  const [languageCode] = languageTag.split('-');
  if (languageCode === 'zh') {
    return TRADITIONAL_CHINESE_PATTERN.test(languageTag) ? undefined : 'zh-Hans';
  }
  return LANGUAGES.find((language) => language === languageCode);
}

/** The `uk` system counts as imperial, because British roads are signed in miles. */
function getUnitSystem({ measurementSystem }: Locale): UnitSystem {
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric';
}

/** `locales` is in the order of the rider's system settings; the first supported language wins. */
export function createDevicePreferences(locales: [Locale, ...Locale[]]): Preferences {
  return {
    id: PREFERENCES_ID,
    language: locales.map(findLanguage).find(Boolean) ?? FALLBACK_LANGUAGE,
    units: getUnitSystem(locales[0]),
    defaultReservePct: DEFAULT_RESERVE_PCT,
    defaultAvoidMotorways: false,
    updatedAt: new Date(0).toISOString(),
  };
}
