import { execFileSync } from 'node:child_process';

import { LANGUAGES } from '@arrivolt/core';

import { createBuildConfiguration } from '../factories/buildConfiguration';

const VARIABLES = createBuildConfiguration({ GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key' });

/** Runs every config plugin, without writing a native project. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        ...VARIABLES,
        SENTRY_DSN: '',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    }
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

it('embeds the variables that are set', () => {
  const { eas, ...variables } = config.extra;

  expect(variables).toEqual(VARIABLES);
});

it('gives each platform its Maps key', () => {
  expect(ios.infoPlist.GMSApiKey).toBe('ios-maps-key');
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-maps-key' },
  });
});

it('translates the location prompt into every language of the app', () => {
  const prompts = LANGUAGES.map(
    (language) => config.locales[language].ios.NSLocationWhenInUseUsageDescription
  );

  expect(new Set(prompts).size).toBe(6);
});

it('declares only the Android permissions in use', () => {
  const names = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

it.each([
  'NSFaceIDUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
])('does not declare %s', (key) => {
  expect(ios.infoPlist).not.toHaveProperty(key);
});

it("raises AsyncStorage's size limit on Android", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

it('applies the backup rules that exclude SecureStore', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});
