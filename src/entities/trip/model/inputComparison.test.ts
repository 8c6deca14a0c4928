import {
  createDailyScooter,
  createDemoWaypoints,
  createTripInputs,
  getDemoPlace,
} from '../../../../test/factories/demoTrip';
import { isRequestOutdated } from './inputComparison';

const REQUEST = { ...createTripInputs(), vehicle: createDailyScooter() };
const CHARGING_STOP = { ...getDemoPlace('Lazise'), chargeTargetPct: 90 };

it.each([
  ['the origin', { waypoints: createDemoWaypoints(['Affi', 'Lazise', 'Riva del Garda']) }],
  ['the stops', { waypoints: createDemoWaypoints(['Verona', 'Lazise']) }],
  ['the vehicle', { vehicle: createDailyScooter({ id: 'vehicle-2' }) }],
  ['a vehicle figure', { vehicle: createDailyScooter({ capacityKwh: 4 }) }],
  ['the connectors', { vehicle: createDailyScooter({ connectors: ['type2'] }) }],
  ['avoidMotorways', { avoidMotorways: true }],
  ['autoCharge', { autoCharge: true }],
  ['departureAt', { departureAt: '2040-01-01T08:00:00.000Z' }],
  ['excludedChargerIds', { excludedChargerIds: ['node-1'] }],
])('is outdated after a change of %s', (_title, changes) => {
  expect(isRequestOutdated(REQUEST, { ...REQUEST, ...changes })).toBe(true);
});

it.each([
  ['startChargePct', { startChargePct: 50 }],
  ['reservePct', { reservePct: 30 }],
  [
    'a charge target',
    { waypoints: createDemoWaypoints(['Verona', CHARGING_STOP, 'Riva del Garda']) },
  ],
  [
    "the vehicle's name",
    { vehicle: createDailyScooter({ name: 'Blue', updatedAt: '2027-02-01T08:00:00.000Z' }) },
  ],
])('is not outdated after a change of %s', (_title, changes) => {
  expect(isRequestOutdated(REQUEST, { ...REQUEST, ...changes })).toBe(false);
});

it('is outdated when the draft can no longer be planned', () => {
  expect(isRequestOutdated(REQUEST, null)).toBe(true);
});
