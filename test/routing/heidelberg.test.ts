import { readFile } from 'node:fs/promises';

import { createRoutePath, decodePolyline, getDistanceM } from '@arrivolt/core';

import { createOverpassProvider } from '../../functions/src/providers/overpass';
import { startStubServer } from '../support/stubServer';
import { PLACES } from './support/places';
import { MOPED, MOTORCYCLE, planWithProviders } from './support/planning';
import { getRegionPath, startRouter } from './support/router';

const POINT_OUTSIDE_REGION = { lat: 49.6, lng: 8.9 };
const { bruchhausen, dossenheim, friedrichsfeld, oftersheim, peterstal, schwetzingen } = PLACES;

let router;

beforeAll(async () => {
  router = await startRouter('heidelberg');
});

afterAll(() => {
  router?.stop();
});

function planRoutes(coordinates, overrides?) {
  return planWithProviders(router.provider, coordinates, overrides);
}

describe('motorways', () => {
  const POINT_ON_A5 = { lat: 49.42658, lng: 8.63488 };
  const RESTRICTED_PROFILES = [
    ['a 45 km/h moped', { vehicle: MOPED }],
    ['an 80 km/h scooter', { vehicle: { ...MOPED, topSpeedKmh: 80 } }],
    ['a motorcycle that avoids motorways', { vehicle: MOTORCYCLE, avoidMotorways: true }],
  ];
  let motorwayVertices;

  beforeAll(async () => {
    const [route] = await planRoutes([dossenheim, schwetzingen], { vehicle: MOTORCYCLE });
    // This route follows the A5 from km 3.1 to km 11.5.
    motorwayVertices = createRoutePath(route).sliceBetween(3500, 11_000);
  });

  /** A bridge over the motorway shares no vertex with it. */
  function usesMotorway(route) {
    return decodePolyline(route.polyline).some((vertex) =>
      motorwayVertices.some((motorwayVertex) => getDistanceM(vertex, motorwayVertex) < 1)
    );
  }

  it('starts a motorcycle on the motorway when its origin is there', async () => {
    const [route] = await planRoutes([POINT_ON_A5, schwetzingen], { vehicle: MOTORCYCLE });

    expect(usesMotorway(route)).toBe(true);
  });

  it.each(RESTRICTED_PROFILES)('keeps every alternative of %s off it', async (_, profile) => {
    const routes = await planRoutes([dossenheim, schwetzingen], profile);

    expect(routes.length).toBeGreaterThan(1);
    expect(routes.some(usesMotorway)).toBe(false);
  });

  it.each(RESTRICTED_PROFILES)('does not snap a stop of %s onto it', async (_, profile) => {
    const routes = await planRoutes([dossenheim, POINT_ON_A5, schwetzingen], profile);

    expect(routes.some(usesMotorway)).toBe(false);
  });

  it('keeps avoiding motorways on the route through a charger', async () => {
    const charger = {
      id: 'node-1',
      label: 'Dossenheim',
      lat: 49.4483,
      lng: 8.6701,
      connectors: [],
    };
    const providers = { ...router.provider, fetchChargers: async () => [charger] };

    const [route] = await planWithProviders(providers, [dossenheim, schwetzingen], {
      vehicle: { ...MOTORCYCLE, capacityKwh: 1 },
      startChargePct: 25,
      avoidMotorways: true,
      autoCharge: true,
    });

    expect(route.chargingStatus).toBe('added');
    expect(usesMotorway(route)).toBe(false);
  });
});

it('takes at least 60 min for 45 km at 45 km/h', async () => {
  const [route] = await planRoutes([dossenheim, schwetzingen, dossenheim, oftersheim, peterstal]);

  expect(route.distanceM).toBeGreaterThanOrEqual(45_000);
  expect((route.durationS * 45_000) / route.distanceM).toBeGreaterThanOrEqual(3600);
});

it('does not count elevation noise on a flat road as climb', async () => {
  const [route] = await planRoutes([friedrichsfeld, bruchhausen]);

  expect(route.legs[0].climbM).toBeLessThan(15);
});

it('rejects a stop far from any road with noRoadNearby and its leg', async () => {
  const plan = planRoutes([dossenheim, schwetzingen, POINT_OUTSIDE_REGION, dossenheim]);

  await expect(plan).rejects.toMatchObject({ code: 'noRoadNearby', legIndex: 1 });
});

it.each([0, 1])('names waypoint %i of the first leg when it has no road', async (waypointIndex) => {
  const waypoints = [dossenheim, schwetzingen].with(waypointIndex, POINT_OUTSIDE_REGION);

  await expect(planRoutes(waypoints)).rejects.toMatchObject({ waypointIndex });
});

it('adds a real charging station to a trip that is otherwise out of range', async () => {
  const stations = await readFile(getRegionPath('heidelberg', 'chargers.json'), 'utf8');
  const overpass = await startStubServer({ body: stations });
  const providers = { ...router.provider, ...createOverpassProvider(overpass.url) };

  const [route] = await planWithProviders(providers, [oftersheim, peterstal], {
    vehicle: { ...MOPED, capacityKwh: 1 },
    startChargePct: 55,
    autoCharge: true,
  });

  expect(route).toMatchObject({
    status: 'ok',
    chargingStatus: 'added',
    waypoints: [
      { kind: 'origin' },
      { kind: 'charge', chargerId: 'node-6823093673', label: 'Stadtwerke Heidelberg' },
      { kind: 'stop' },
    ],
  });
});
