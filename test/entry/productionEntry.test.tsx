import '../support/googleMapsModule';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import MapView from 'react-native-maps';

import { createStorageEntries } from '../support/storageEntries';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: jest.requireActual('../factories/buildConfiguration').createBuildConfiguration(),
  },
}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () =>
  jest.requireActual('../fakes/fakeSecureStore')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
}));

// The entry uses the real Firebase SDK, which must not reach Google's servers.
globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));

let RootComponent;

// Sentry starts an interval while it loads, so the entry loads after the fake clock is installed.
beforeAll(() => {
  jest.requireActual('../../index');
  [RootComponent] = registerRootComponent.mock.lastCall;
});

beforeEach(() => AsyncStorage.clear());

it('opens Onboarding on the first launch', async () => {
  await renderAsync(<RootComponent />);

  expect(await screen.findByRole('radio', { name: 'Deutsch' })).toBeOnTheScreen();
});

it('opens Planner with the Google map on a later launch', async () => {
  await AsyncStorage.multiSet(createStorageEntries({}));

  await renderAsync(<RootComponent />);

  expect(await screen.findByRole('tab', { name: 'Planner' })).toBeSelected();
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe('google');
});
