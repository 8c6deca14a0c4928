import { createDeviceLocale } from '../../../../test/factories/deviceLocale';
import { createDevicePreferences } from './devicePreferences';

it.each([
  ['de-CH', 'de'],
  ['it-IT', 'it'],
  ['es-419', 'es'],
  ['fr', 'fr'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-TW', 'en'],
  ['zh-HK', 'en'],
  ['pt-BR', 'en'],
])('maps the locale %s to the language %s', (languageTag, expectedLanguage) => {
  const { language } = createDevicePreferences([createDeviceLocale(languageTag)]);

  expect(language).toBe(expectedLanguage);
});

it('selects the first supported language of the device', () => {
  const locales = ['ca-ES', 'es-ES', 'en-GB'].map((tag) => createDeviceLocale(tag));

  expect(createDevicePreferences(locales).language).toBe('es');
});

it.each([
  ['metric', 'metric'],
  ['us', 'imperial'],
  ['uk', 'imperial'],
  [null, 'metric'],
])('maps the measurement system %s to %s units', (measurementSystem, expectedUnits) => {
  const { units } = createDevicePreferences([createDeviceLocale('en', { measurementSystem })]);

  expect(units).toBe(expectedUnits);
});
