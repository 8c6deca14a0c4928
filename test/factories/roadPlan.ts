import { planTrip } from '@arrivolt/core';

import { createRoadWaypoints, createStraightRoute } from './straightRoad';
import { createVehicle } from './vehicle';

export function createBatterySettings(overrides = {}) {
  return { vehicle: createVehicle(), startChargePct: 100, reservePct: 15, ...overrides };
}

/** `positions` are those of `createRoadWaypoints`. */
export function createRoadRequest(positions, overrides = {}) {
  return {
    ...createBatterySettings(),
    waypoints: createRoadWaypoints(positions),
    avoidMotorways: false,
    autoCharge: false,
    ...overrides,
  };
}

/** Returns a `PlanningApi` of Jest mocks that routes in straight lines. */
export function createRoadApi({ chargers = [], weather = null, getLegOverrides } = {}) {
  return {
    fetchRoutes: jest.fn(async ({ waypoints }) => [
      createStraightRoute(waypoints, getLegOverrides),
    ]),
    fetchElevations: jest.fn(async ({ points }) => points.map(() => 100)),
    fetchWeather: jest.fn(async ({ points }) => points.map(() => weather)),
    fetchChargers: jest.fn(async () => chargers),
  };
}

/** Returns the first `RouteOption` of a plan on the straight road, at 2.5 % a kilometre. */
export async function planRoadRoute(positions, overrides = {}, api = createRoadApi()) {
  const [route] = await planTrip(createRoadRequest(positions, overrides), api);
  return route;
}

export function getChargerIds(route) {
  return route.waypoints.flatMap((waypoint) => waypoint.chargerId ?? []);
}

/** Plans with `autoCharge`. From 100 % the reserve lasts 34 km, and from 80 % it lasts 26 km. */
export function planWithChargers(positions, chargers, overrides = {}) {
  return planRoadRoute(positions, { autoCharge: true, ...overrides }, createRoadApi({ chargers }));
}
