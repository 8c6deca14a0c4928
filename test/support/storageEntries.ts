import { createPreferences } from '../factories/preferences';

function createEntry(key, data) {
  return [key, JSON.stringify({ version: 1, data })];
}

function createRecordEntry(collectionName, record) {
  return createEntry(`${collectionName}/${record.id}`, { record, syncStatus: 'queued' });
}

/**
 * Returns the `[key, value]` pairs of a guest's phone, for AsyncStorage or localStorage.
 * `preferences` may be partial; without it the app uses the device's defaults.
 */
export function createStorageEntries({
  vehicles = [],
  trips = [],
  preferences = null,
  isOnboarded = true,
} = {}) {
  return [
    ...vehicles.map((vehicle) => createRecordEntry('vehicles', vehicle)),
    ...trips.map((trip) => createRecordEntry('trips', trip)),
    ...(preferences ? [createRecordEntry('prefs', createPreferences(preferences))] : []),
    ...(isOnboarded ? [createEntry('isOnboarded', true)] : []),
  ];
}
