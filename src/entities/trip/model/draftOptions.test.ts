import { getDemoPlace, planResults } from '../../../../test/factories/demoTrip';
import { loadTripStores } from '../../../../test/support/draftState';
import { setReservePct } from './draftBattery';
import { applyDraftDefaults, excludeCharger, startNewTrip } from './draftOptions';
import { getDraft, getResults } from './draftStore';
import { addStop } from './draftWaypoints';

const INITIAL_DEFAULTS = { reservePct: 10, avoidMotorways: false };
const CHANGED_DEFAULTS = { reservePct: 25, avoidMotorways: true };

beforeEach(async () => {
  await loadTripStores({ tripId: 'trip-1', results: await planResults() });
  startNewTrip(INITIAL_DEFAULTS);
});

it('starts a new trip with the defaults and no link to a saved trip', () => {
  expect(getDraft()).toMatchObject({ tripId: null, origin: null, stops: [], reservePct: 10 });
});

it('starts a new trip without results', () => {
  expect(getResults()).toBeNull();
});

it('applies changed defaults to an untouched draft', () => {
  applyDraftDefaults(CHANGED_DEFAULTS);

  expect(getDraft()).toMatchObject({ reservePct: 25, avoidMotorways: true });
});

it('keeps a reserve that the rider has set when the defaults change', () => {
  setReservePct(5);

  applyDraftDefaults(CHANGED_DEFAULTS);

  expect(getDraft().reservePct).toBe(5);
});

it('keeps the reserve of a draft with a stop when the defaults change', () => {
  addStop(getDemoPlace('Lazise'));

  applyDraftDefaults(CHANGED_DEFAULTS);

  expect(getDraft().reservePct).toBe(10);
});

it('excludes each charger once', () => {
  excludeCharger('node-1');
  excludeCharger('node-1');

  expect(getDraft().excludedChargerIds).toEqual(['node-1']);
});
