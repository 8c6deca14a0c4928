import { createDemoWaypoints, createTrip, planResults } from '../../../../test/factories/demoTrip';
import { loadTripStores } from '../../../../test/support/draftState';
import { setStartChargePct } from './draftBattery';
import { getDraft } from './draftStore';
import { updateDraftTrip } from './draftTrip';
import { tripCollection } from './savedTrips';

function receiveSyncedTrip(changes) {
  return tripCollection.putEntries([{ record: createTrip(changes), syncStatus: 'synced' }]);
}

beforeEach(async () =>
  loadTripStores({ trips: [createTrip()], tripId: 'trip-1', results: await planResults() })
);

it('applies synced stops to an unedited draft', async () => {
  await receiveSyncedTrip({ waypoints: createDemoWaypoints(['Verona', 'Garda']) });

  expect(getDraft()).toMatchObject({ tripId: 'trip-1', stops: [{ label: 'Garda' }] });
});

it('keeps an edited draft as an unsaved trip when synced stops arrive', async () => {
  setStartChargePct(55);

  await receiveSyncedTrip({ waypoints: createDemoWaypoints(['Verona', 'Garda']) });

  expect(getDraft()).toMatchObject({ tripId: null, startChargePct: 55 });
});

it('keeps an edited draft on its trip after a synced rename', async () => {
  setStartChargePct(55);

  await receiveSyncedTrip({ name: 'Sunday ride' });

  expect(getDraft().tripId).toBe('trip-1');
});

it('keeps an edited draft on its trip after the rider saves it', async () => {
  setStartChargePct(55);

  await updateDraftTrip();

  expect(getDraft().tripId).toBe('trip-1');
});
