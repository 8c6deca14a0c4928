import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { createTrip, getDemoPlace, planResults } from '../../../../test/factories/demoTrip';
import { loadTripStores, planDraft, reloadTripStores } from '../../../../test/support/draftState';
import { setChargeTarget, setStartChargePct } from './draftBattery';
import { excludeCharger } from './draftOptions';
import { selectRoute } from './draftResults';
import { getDraft, getResults } from './draftStore';
import { openTripAsDraft, saveDraftAsTrip, updateDraftTrip, useDraftTrip } from './draftTrip';
import { addStop } from './draftWaypoints';
import { getTrip, tripCollection } from './savedTrips';

async function saveAndReopenDraft() {
  await saveDraftAsTrip('Lake day');
  await reloadTripStores();
  await openTripAsDraft(getTrip(getDraft().tripId));
}

describe('a new trip', () => {
  beforeEach(async () =>
    loadTripStores({ results: await planResults({ autoCharge: true }), isCurrentLocation: true })
  );

  it('reopens with its selected route', async () => {
    selectRoute(2);

    await saveAndReopenDraft();

    expect(getResults().selectedRouteIndex).toBe(2);
  });

  it('keeps the target of a charging stop when it is reopened and planned again', async () => {
    setChargeTarget(getResults().routes[0].waypoints[2].id, 33);

    await saveAndReopenDraft();
    await planDraft();

    expect(getResults().routes[0].waypoints[2].chargeTargetPct).toBe(33);
  });

  it('reopens a current location under its place name', async () => {
    await saveAndReopenDraft();

    expect(getDraft()).toMatchObject({ origin: { label: 'Verona' }, originLocatedAt: null });
  });

  it('reopens without results that were outdated when it was saved', async () => {
    addStop(getDemoPlace('Arco'));

    await saveAndReopenDraft();

    expect(getResults()).toBeNull();
  });

  it('has no changes after it is saved', async () => {
    await saveDraftAsTrip('Lake day');

    expect(renderHook(useDraftTrip).result.current.hasChanges).toBe(false);
  });

  it('still has changes after a failed write', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    await saveDraftAsTrip('Lake day');

    expect(renderHook(useDraftTrip).result.current.hasChanges).toBe(true);
  });

  it('stays on the selected route when it is planned with another charger', async () => {
    selectRoute(1);
    excludeCharger(getResults().routes[1].waypoints[2].chargerId);

    await planDraft();

    expect(getResults().selectedRouteIndex).toBe(1);
  });
});

describe('a trip from another device', () => {
  const trip = createTrip({ selectedRouteIndex: 1, departureAt: '2020-01-01T08:00:00.000Z' });

  beforeEach(async () => {
    await loadTripStores({ trips: [trip], results: await planResults() });
    await openTripAsDraft(trip);
  });

  it('opens without results', () => {
    expect(getResults()).toBeNull();
  });

  it('opens with a past departure time reset to now', () => {
    expect(getDraft().departureAt).toBeNull();
  });

  it('keeps its selected route when it is planned', async () => {
    await planDraft();

    expect(getResults().selectedRouteIndex).toBe(1);
  });

  it('has cached results once it is planned', async () => {
    await planDraft();

    await openTripAsDraft(trip);

    expect(getResults().routes).toHaveLength(3);
  });

  it('is unchanged when the draft is edited and planned', async () => {
    addStop(getDemoPlace('Arco'));
    await planDraft();

    await reloadTripStores();

    expect(getTrip('trip-1')).toEqual(trip);
  });

  it('is overwritten by updateDraftTrip', async () => {
    await planDraft();
    setStartChargePct(60);

    await updateDraftTrip();

    expect(tripCollection.store.getState().records).toMatchObject([
      { id: 'trip-1', name: 'Lake day', startChargePct: 60 },
    ]);
  });

  it('is unchanged by saveDraftAsTrip', async () => {
    await planDraft();
    setStartChargePct(60);

    await saveDraftAsTrip('Half full');

    expect(getTrip('trip-1')).toEqual(trip);
  });
});
