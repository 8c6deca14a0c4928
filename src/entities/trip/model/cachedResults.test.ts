import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDemoWaypoints, createTrip, planResults } from '../../../../test/factories/demoTrip';
import { loadTripStores, reloadTripStores } from '../../../../test/support/draftState';
import { readCachedResults, writeCachedResults } from './cachedResults';
import { deleteTrip, getTrip, tripCollection } from './savedTrips';

const STORAGE_KEY = 'results/trip-1';

function applySyncedEdit(changes) {
  return tripCollection.putEntries([{ record: createTrip(changes), syncStatus: 'synced' }]);
}

beforeEach(async () => {
  await loadTripStores({ trips: [createTrip()] });
  await writeCachedResults(createTrip(), await planResults());
});

it('stores each profile point as a tuple of integers', async () => {
  const { data } = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));

  expect(JSON.stringify(data.routes[0].batteryProfile[1])).toMatch(/^\[0,\d+,\d+,\d+\]$/);
});

it('reads no cached results at start-up', async () => {
  AsyncStorage.multiGet.mockClear();

  await reloadTripStores();

  const readKeys = AsyncStorage.multiGet.mock.calls.flatMap(([keys]) => keys);
  expect(readKeys).toEqual(['trips/trip-1', 'draft', 'draftResults']);
});

it.each([
  ['the stops', { waypoints: createDemoWaypoints(['Verona', 'Garda']) }],
  ['the vehicle', { vehicleId: 'vehicle-2' }],
  ['the start charge', { startChargePct: 50 }],
])('drops the results after a synced edit of %s', async (_title, changes) => {
  await applySyncedEdit(changes);

  expect(await readCachedResults(getTrip('trip-1'))).toBeNull();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

it('keeps the results after a synced rename', async () => {
  await applySyncedEdit({ name: 'Sunday ride' });

  expect((await readCachedResults(getTrip('trip-1'))).routes).toHaveLength(3);
});

it('follows a synced change of the selected route', async () => {
  await applySyncedEdit({ selectedRouteIndex: 2 });

  expect((await readCachedResults(getTrip('trip-1'))).selectedRouteIndex).toBe(2);
});

it.each([
  ['the rider deletes', () => deleteTrip('trip-1')],
  ['sync purges', () => tripCollection.purgeEntries(['trip-1'])],
])('removes the results when %s the trip', async (_title, removeTrip) => {
  await removeTrip();

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});
