import ExpoLocation from 'expo-location/build/ExpoLocation';
import { Linking } from 'react-native';

import { locationService } from './location';

const VERONA_FIX = { coords: { latitude: 45.4384, longitude: 10.9916 }, timestamp: 0 };

beforeEach(() => {
  ExpoLocation.getLastKnownPositionAsync = jest.fn().mockResolvedValue(null);
  ExpoLocation.getCurrentPositionAsync = jest.fn(() => new Promise(() => undefined));
});

it.each(['granted', 'denied', 'undetermined'])(
  'returns the permission status %s',
  async (status) => {
    ExpoLocation.getForegroundPermissionsAsync = async () => ({ status });

    expect(await locationService.getPermission()).toBe(status);
  }
);

it('returns the answer to the foreground permission prompt', async () => {
  ExpoLocation.requestForegroundPermissionsAsync = async () => ({ status: 'denied' });

  expect(await locationService.requestPermission()).toBe('denied');
});

it('returns the coordinate of a new fix', async () => {
  ExpoLocation.getCurrentPositionAsync.mockResolvedValue(VERONA_FIX);

  expect(await locationService.getPosition()).toEqual({ lat: 45.4384, lng: 10.9916 });
});

it('does not wait for a new fix when a recent one exists', async () => {
  ExpoLocation.getLastKnownPositionAsync.mockResolvedValue(VERONA_FIX);

  expect(await locationService.getPosition()).toEqual({ lat: 45.4384, lng: 10.9916 });
});

it('returns null when no fix arrives within 10 s', async () => {
  const position = locationService.getPosition();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toBeNull();
});

it('returns null when location services are disabled', async () => {
  ExpoLocation.getCurrentPositionAsync.mockRejectedValue(
    Object.assign(new Error('Location services are disabled'), {
      code: 'ERR_LOCATION_SERVICES_DISABLED',
    })
  );

  expect(await locationService.getPosition()).toBeNull();
});

it('opens the system settings of the app', async () => {
  await locationService.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
