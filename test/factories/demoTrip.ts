import { planTrip, tripInputsSchema } from '@arrivolt/core';

import { demoRegion } from '../../dev/demo-region';
import { fakeProviders } from '../../dev/fakes';
import { createVehicle } from './vehicle';
import { createWaypoints } from './waypoints';

export const TEN_STOP_TOUR = [
  'Verona',
  'Peschiera del Garda',
  'Sirmione',
  'Desenzano del Garda',
  'Salò',
  'Gargnano',
  'Limone sul Garda',
  'Riva del Garda',
  'Malcesine',
  'Garda',
  "Sant'Ambrogio di Valpolicella",
];

/** Returns a scooter that needs one charging stop on the default trip of `createTripInputs`. */
export function createDailyScooter(overrides = {}) {
  return createVehicle({
    capacityKwh: 5,
    consumptionWhKm: 48,
    topSpeedKmh: 80,
    massKg: 220,
    chargerPowerKw: 1.5,
    connectors: ['household'],
    ...overrides,
  });
}

export function getDemoPlace(name: string) {
  const { region, lat, lng } = demoRegion.places.find((place) => place.name === name);
  return { label: name, secondaryLabel: region, lat, lng };
}

/** Each of `places` is the name of a demo town, or a place with any waypoint fields. */
export function createDemoWaypoints(places) {
  return createWaypoints(
    places.map((place) => (typeof place === 'string' ? getDemoPlace(place) : place))
  );
}

export function createTripInputs(overrides = {}) {
  return {
    waypoints: createDemoWaypoints(['Verona', 'Lazise', 'Riva del Garda']),
    startChargePct: 85,
    reservePct: 15,
    avoidMotorways: false,
    autoCharge: false,
    departureAt: null,
    excludedChargerIds: [],
    chargingStopTargets: [],
    ...overrides,
  };
}

export function createTrip(overrides = {}) {
  return {
    ...createTripInputs(),
    id: 'trip-1',
    name: 'Lake day',
    vehicleId: 'vehicle-1',
    selectedRouteIndex: 0,
    createdAt: '2027-01-01T08:00:00.000Z',
    updatedAt: '2027-01-01T08:00:00.000Z',
    deleted: false,
    ...overrides,
  };
}

/** Plans in process. `overrides` holds trip inputs, or is a whole trip. */
export async function planResults({
  vehicle = createDailyScooter(),
  api = fakeProviders,
  selectedRouteIndex = 0,
  plannedAt = new Date().toISOString(),
  ...overrides
} = {}) {
  const request = { ...tripInputsSchema.parse(createTripInputs(overrides)), vehicle };
  return { routes: await planTrip(request, api), selectedRouteIndex, request, plannedAt };
}
