import type { TripInputs, TripPlan, Vehicle } from '@arrivolt/core';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { resolveDepartureAt } from './departure';
import type { TripRequest } from './tripResults';

/** Returns the inputs whose change needs a new request. */
function getRoutingInputs(inputs: TripInputs): object {
  return {
    ...pick(inputs, ['avoidMotorways', 'autoCharge', 'departureAt', 'excludedChargerIds']),
    waypoints: inputs.waypoints.map((waypoint) => pick(waypoint, ['id', 'lat', 'lng'])),
  };
}

function getAllInputs(inputs: TripInputs): object {
  return {
    ...getRoutingInputs(inputs),
    ...pick(inputs, ['startChargePct', 'reservePct', 'chargingStopTargets']),
    chargeTargetsPct: inputs.waypoints.map((waypoint) => waypoint.chargeTargetPct),
    departureAt: resolveDepartureAt(inputs.departureAt),
  };
}

function getVehicleFigures(vehicle: Vehicle): object {
  return omit(vehicle, ['name', 'type', 'catalogModelId', 'isActive', 'updatedAt']);
}

/** A departure time that has passed equals now. */
export function areInputsEqual(first: TripInputs, second: TripInputs): boolean {
  return isEqual(getAllInputs(first), getAllInputs(second));
}

export function isRequestForTrip(request: TripRequest, trip: Omit<TripPlan, 'updatedAt'>): boolean {
  return request.vehicle.id === trip.vehicleId && areInputsEqual(request, trip);
}

/**
 * Ignores the start charge, the reserve and the charge targets, which only need a recalculation.
 * `currentRequest` is null while the draft has no vehicle, origin or stop.
 */
export function isRequestOutdated(
  request: TripRequest,
  currentRequest: TripRequest | null
): boolean {
  return (
    currentRequest === null ||
    !isEqual(getRoutingInputs(request), getRoutingInputs(currentRequest)) ||
    !isEqual(getVehicleFigures(request.vehicle), getVehicleFigures(currentRequest.vehicle))
  );
}
