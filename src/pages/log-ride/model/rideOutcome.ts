import { calibrateVehicle, type CalibrationResult, type Vehicle } from '@arrivolt/core';

import { getSelectedRoute, type TripResults } from '@/entities/trip';

import type { Ride } from './rideSchema';

export type RideOutcome = CalibrationResult | { status: 'declined'; reason: 'alreadyAccurate' };
export type Calibration = Extract<RideOutcome, { status: 'calibrated' }>;
export type DeclineReason = Extract<RideOutcome, { status: 'declined' }>['reason'];

/** Extends `calibrateVehicle`: a calibration that would change no figure is declined too. */
export function evaluateRide(ride: Ride, vehicle: Vehicle, results: TripResults): RideOutcome {
  const result = calibrateVehicle({
    ...ride,
    vehicle,
    plannedVehicle: results.request.vehicle,
    route: getSelectedRoute(results),
  });
  const isUnchanged =
    result.status === 'calibrated' && result.figures.consumptionWhKm === vehicle.consumptionWhKm;
  return isUnchanged ? { status: 'declined', reason: 'alreadyAccurate' } : result;
}
