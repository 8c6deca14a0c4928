import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { App } from '@/app/bootstrap/App';
import { cancelPlanning } from '@/features/plan-trip/model/planningStore';
import { queryClient } from '@/shared/api';

import { createDeviceLocale } from '../factories/deviceLocale';
import { createFakeApi } from '../fakes/fakeApi';
import { createFakeAuthService } from '../fakes/fakeAuthService';
import { createFakeLocationService } from '../fakes/fakeLocationService';
import { FakeMapView } from '../fakes/FakeMapView';
import { resetStores } from './resettableStores';
import { createStorageEntries } from './storageEntries';

configure({ asyncUtilTimeout: 3000 });

export const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function openTab(name) {
  await user.press(await screen.findByRole('tab', { name }));
}

async function launchApp({
  api,
  faults = {},
  auth,
  location,
  isOnline = true,
  languageTag,
  MapView = FakeMapView,
}) {
  // A plan that the previous launch left in progress would write its result into this one.
  cancelPlanning();
  resetStores();
  queryClient.clear();
  getLocales.mockReturnValue([createDeviceLocale(languageTag)]);

  let connectivityListener;
  const dependencies = {
    api: createFakeApi(api, faults),
    auth: createFakeAuthService(auth),
    location: createFakeLocationService(location),
    crashReporter: { reportError: jest.fn(), addBreadcrumb: jest.fn() },
    MapView,
    shareFile: jest.fn().mockResolvedValue(undefined),
    subscribeToConnectivity(listener) {
      connectivityListener = listener;
      listener(isOnline);
      return () => undefined;
    },
    appVersion: '1.0.0',
  };

  await renderAsync(<App dependencies={dependencies} />);
  await advanceTime(0);
  return {
    ...dependencies,
    faults,
    setOnline: (nextIsOnline) => act(async () => connectivityListener(nextIsOnline)),
  };
}

/** Mounts the whole app, with fakes, on a phone that holds only the given data. */
export async function renderApp({
  vehicles,
  trips,
  preferences,
  isOnboarded,
  storageEntries = [],
  ...launchOptions
} = {}) {
  await AsyncStorage.clear();
  const entries = [
    ...createStorageEntries({ vehicles, trips, preferences, isOnboarded }),
    ...storageEntries,
  ];
  await AsyncStorage.multiSet(entries);
  return launchApp(launchOptions);
}

/** Performs a cold start: only the stored data remains. */
export async function restartApp(launchOptions = {}) {
  await advanceTime(1000);
  await screen.unmountAsync();
  return launchApp(launchOptions);
}
