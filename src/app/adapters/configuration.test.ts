import Constants from 'expo-constants';

import { createBuildConfiguration } from '../../../test/factories/buildConfiguration';
import { readConfiguration } from './configuration';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it("needs neither SENTRY_DSN nor the other platform's Maps key", () => {
  Constants.expoConfig.extra = createBuildConfiguration();

  expect(readConfiguration().API_URL).toBe('https://api.invalid');
});

it.each(['API_URL', 'FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'GOOGLE_MAPS_IOS_API_KEY'])(
  'names %s when it is missing',
  (name) => {
    Constants.expoConfig.extra = createBuildConfiguration({ [name]: undefined });

    expect(readConfiguration).toThrow(`${name} is not set`);
  }
);

it('rejects an API_URL that would send the ID token unencrypted', () => {
  Constants.expoConfig.extra = createBuildConfiguration({ API_URL: 'http://api.invalid' });

  expect(readConfiguration).toThrow('API_URL must be an https URL');
});
