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
