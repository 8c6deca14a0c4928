import { planTrip } from '@arrivolt/core';

import { createVehicle } from '../../factories/vehicle';
import { createWaypoints } from '../../factories/waypoints';

export const MOPED = createVehicle({ topSpeedKmh: 45, capacityKwh: 3 });

export const MOTORCYCLE = createVehicle({
  type: 'motorcycle',
  topSpeedKmh: 100,
  capacityKwh: 10,
  motorwayAllowed: true,
});

/** Plans without weather, as the reference figures do. */
export function planWithProviders(providers, coordinates, overrides = {}) {
  const waypoints = createWaypoints(
    coordinates.map((coordinate, index) => ({ ...coordinate, label: `Waypoint ${index}` }))
  );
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
