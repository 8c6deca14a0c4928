import type { Coordinate } from '@arrivolt/core';
import * as Location from 'expo-location';
import pTimeout, { TimeoutError } from 'p-timeout';
import { Linking } from 'react-native';

import type { LocationService } from '@/shared/dependencies';

const POSITION_TIMEOUT_MS = 10_000;
/** A fix of at most this age (ms) and uncertainty (m) saves the wait for a new one. */
const RECENT_FIX_OPTIONS = { maxAge: 30_000, requiredAccuracy: 100 };

async function getFix(): Promise<Location.LocationObject> {
  const recentFix = await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS);
  return recentFix ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
}

async function getPosition(): Promise<Coordinate | null> {
  try {
    const { coords } = await pTimeout(getFix(), { milliseconds: POSITION_TIMEOUT_MS });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (error) {
    // The native module rejects with a `code` when location services are off or have no signal.
    if (error instanceof TimeoutError || (error instanceof Error && 'code' in error)) return null;
    throw error;
  }
}

export const locationService: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getPosition,
  openSettings: () => Linking.openSettings(),
};
