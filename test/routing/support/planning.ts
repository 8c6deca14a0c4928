import { planTrip } from '@arrivolt/core';

import { createVehicle } from '../../factories/vehicle';

export const MOPED = createVehicle({ topSpeedKmh: 45, capacityKwh: 3 });

export const MOTORCYCLE = createVehicle({
  type: 'motorcycle',
  topSpeedKmh: 100,
  capacityKwh: 10,
  motorwayAllowed: true,
});

/** Plans without weather, as the reference figures do. */
export function planWithProviders(providers, coordinates, overrides = {}) {
  const waypoints = coordinates.map((coordinate, order) => ({
    ...coordinate,
    id: `waypoint-${order}`,
    label: `Waypoint ${order}`,
    order,
    kind: order === 0 ? 'origin' : 'stop',
  }));
  const request = {
    vehicle: MOPED,
    waypoints,
    startChargePct: 100,
    reservePct: 15,
    avoidMotorways: false,
    autoCharge: false,
    ...overrides,
  };
  const fetchWeather = async ({ points }) => points.map(() => null);

  return planTrip(request, { fetchWeather, ...providers });
}
