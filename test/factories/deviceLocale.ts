/** Returns what expo-localization reports for `languageTag`. */
export function createDeviceLocale(languageTag = 'en-IE', overrides = {}) {
  const { language, script, region } = new Intl.Locale(languageTag);
  return {
    languageTag,
    languageCode: language,
    languageScriptCode: script ?? null,
    regionCode: region ?? null,
    measurementSystem: region === 'US' ? 'us' : 'metric',
    ...overrides,
  };
}
