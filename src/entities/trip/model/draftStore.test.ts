import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDemoWaypoints, getDemoPlace } from '../../../../test/factories/demoTrip';
import { loadTripStores, planDraft, reloadTripStores } from '../../../../test/support/draftState';
import { setStartChargePct } from './draftBattery';
import { flushDraft, getDraft, getResults } from './draftStore';
import { addStop } from './draftWaypoints';

const HOUR_MS = 3_600_000;

it('restores the draft after a restart', async () => {
  await loadTripStores();
  addStop(getDemoPlace('Arco'));

  await reloadTripStores();

  expect(getDraft().stops.map((stop) => stop.label)).toEqual(['Lazise', 'Riva del Garda', 'Arco']);
});

it('restores the results after a restart', async () => {
  await loadTripStores();
  await planDraft();

  await reloadTripStores();

  expect(getResults().routes[0].legs).toMatchObject([{ arrivalPct: 62.5 }, { arrivalPct: 9.9 }]);
});

it('restores the draft when its results are unreadable', async () => {
  await loadTripStores({ storageEntries: [['draftResults', '{"version":1,"da']] });

  expect(getDraft().stops).toHaveLength(2);
});

it('writes the draft once for a whole slider drag', async () => {
  await loadTripStores();
  AsyncStorage.setItem.mockClear();

  for (let startChargePct = 84; startChargePct >= 20; startChargePct -= 1) {
    setStartChargePct(startChargePct);
    await jest.advanceTimersByTimeAsync(30);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

it('writes a pending change without delay on flushDraft', async () => {
  await loadTripStores();
  setStartChargePct(40);

  flushDraft();
  await reloadTripStores({ delayMs: 0 });

  expect(getDraft().startChargePct).toBe(40);
});

it('resets a departure time that passed while the app was closed', async () => {
  await loadTripStores({ departureAt: new Date(Date.now() + HOUR_MS).toISOString() });

  await reloadTripStores({ delayMs: 2 * HOUR_MS });

  expect(getDraft().departureAt).toBeNull();
});

it('restores an old current location as an ordinary place', async () => {
  await loadTripStores({ isCurrentLocation: true });

  await reloadTripStores({ delayMs: HOUR_MS });

  expect(getDraft()).toMatchObject({ origin: { label: 'Verona' }, originLocatedAt: null });
});

it('drops an old current location from a draft without stops', async () => {
  await loadTripStores({ isCurrentLocation: true, waypoints: createDemoWaypoints(['Verona']) });

  await reloadTripStores({ delayMs: HOUR_MS });

  expect(getDraft().origin).toBeNull();
});
