import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from '@/shared/i18n';

import { createDeviceLocale } from '../../../../test/factories/deviceLocale';
import { loadPreferences } from './loadPreferences';
import { completeOnboarding } from './onboarding';
import { getPreferences, updatePreferences } from './preferencesStore';

async function loadPreferencesWithLocale(languageTag) {
  getLocales.mockReturnValue([createDeviceLocale(languageTag)]);
  await loadPreferences();
}

beforeEach(async () => {
  await jest.runAllTimersAsync();
  await AsyncStorage.clear();
});

it("applies the device's language when nothing is stored", async () => {
  await loadPreferencesWithLocale('de-CH');

  expect(i18n.language).toBe('de');
});

it('applies a change of language at once', async () => {
  await loadPreferencesWithLocale('de-CH');

  updatePreferences({ language: 'fr' });

  expect(i18n.language).toBe('fr');
});

it('keeps the preferences confirmed in onboarding when the locale changes', async () => {
  await loadPreferencesWithLocale('de-CH');
  completeOnboarding();

  await loadPreferencesWithLocale('en-US');

  expect(getPreferences()).toMatchObject({ language: 'de', units: 'metric' });
});
