import { type SyncEntry, tripPlanSchema, vehicleSchema } from '@arrivolt/core';

import { demoRegion } from '../demo-region';

export const DEMO_CREDENTIALS = { email: 'rider@example.com', password: 'arrivolt-demo' };

const VEHICLES = [
  {
    id: 'demo-scooter',
    name: 'Daily scooter',
    type: 'scooter',
    capacityKwh: 5,
    consumptionWhKm: 48,
    topSpeedKmh: 80,
    massKg: 200,
    motorwayAllowed: false,
    chargerPowerKw: 1.5,
    connectors: ['household'],
    isActive: true,
  },
  {
    id: 'demo-motorcycle',
    name: 'Weekend bike',
    type: 'motorcycle',
    capacityKwh: 12.6,
    consumptionWhKm: 69,
    highwayConsumptionWhKm: 97,
    topSpeedKmh: 200,
    massKg: 300,
    motorwayAllowed: true,
    connectors: ['household', 'type2'],
    isActive: false,
  },
];

const TRIPS = [
  {
    name: 'Lake day',
    vehicleId: 'demo-scooter',
    placeNames: ['Verona', 'Lazise', 'Riva del Garda'],
  },
  {
    name: 'To the office',
    vehicleId: 'demo-scooter',
    placeNames: ['Verona', 'Peschiera del Garda'],
  },
  { name: 'Monte Baldo', vehicleId: 'demo-motorcycle', placeNames: ['Garda', 'Brentonico'] },
];

function createWaypoint(placeName: string, order: number): object {
  const place = demoRegion.places.find(({ name }) => name === placeName);
  if (!place) throw new Error(`placeName "${placeName}" is not in the demo region`);
  const { name: label, region: secondaryLabel, lat, lng } = place;
  const kind = order === 0 ? 'origin' : 'stop';
  return { id: `waypoint-${order}`, order, kind, label, secondaryLabel, lat, lng };
}

export function createDemoRecords(updatedAt: string): SyncEntry[] {
  const vehicles = VEHICLES.map((vehicle) =>
    vehicleSchema.parse({ ...vehicle, catalogModelId: null, updatedAt, deleted: false })
  );
  const trips = TRIPS.map(({ placeNames, ...trip }, index) =>
    tripPlanSchema.parse({
      ...trip,
      id: `demo-trip-${index}`,
      waypoints: placeNames.map(createWaypoint),
      startChargePct: 85,
      reservePct: 15,
      avoidMotorways: false,
      autoCharge: true,
      selectedRouteIndex: 0,
      createdAt: updatedAt,
      updatedAt,
      deleted: false,
    })
  );
  return [
    ...vehicles.map((record): SyncEntry => ({ collection: 'vehicles', record })),
    ...trips.map((record): SyncEntry => ({ collection: 'trips', record })),
  ];
}
