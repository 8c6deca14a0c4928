import { planTrip } from '@arrivolt/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDraft, getDraftInputs, loadTrips, setPlannedRoutes } from '@/entities/trip';

import { fakeProviders } from '../../dev/fakes';
import { createDailyScooter } from '../factories/demoTrip';
import { resetStores } from './resettableStores';
import { createStorageEntries } from './storageEntries';
import { createDraftEntries } from './tripEntries';

/** Loads the trip stores without a screen. `draft` holds the options of `createDraftEntries`. */
export async function loadTripStores({ trips, storageEntries = [], ...draft } = {}) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([
    ...createStorageEntries({ trips }),
    ...createDraftEntries(draft),
    ...storageEntries,
  ]);
  resetStores();
  await loadTrips();
}

/** Performs a cold start: only the stored data remains. */
export async function reloadTripStores({ delayMs = 1000 } = {}) {
  await jest.advanceTimersByTimeAsync(delayMs);
  resetStores();
  await loadTrips();
}

/** Plans the draft in the demo region. */
export async function planDraft(vehicle = createDailyScooter()) {
  const request = { ...getDraftInputs(getDraft()), vehicle };
  setPlannedRoutes(request, await planTrip(request, fakeProviders));
}
