import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import { convertEnergyToPct, countLegsToNextCharge } from '../battery/stateOfCharge';
import { findLowestInteger } from '../math/findLowestInteger';
import { roundToTenth } from '../math/roundToTenth';
import type { RouteOption } from '../schemas/routeOption';
import { type Vehicle, VEHICLE_RANGES } from '../schemas/vehicle';
import { addElevationEnergyWh, getFlatEnergyWh } from './legEnergy';

/** Below this, the rounding of a dashboard's whole percentages dominates the measurement. */
export const MIN_CALIBRATION_USAGE_PCT = 10;

const SOLVER_STEPS_PER_WH_KM = 1000;

interface LoggedRide {
  /** The vehicle with its current figures. */
  vehicle: Vehicle;
  /** The vehicle as it was when `route` was estimated. */
  plannedVehicle: Vehicle;
  route: RouteOption;
  startChargePct: number;
  /** The leg at whose end the rider read `actualArrivalPct`. */
  legIndex: number;
  actualArrivalPct: number;
}

export type CalibrationResult =
  | { status: 'declined'; reason: 'usageTooLow' | 'outOfRange' }
  | {
      status: 'calibrated';
      /** The consumption with which the formula gives `actualArrivalPct`. */
      measuredConsumptionWhKm: number;
      figures: Pick<Vehicle, 'consumptionWhKm' | 'highwayConsumptionWhKm'>;
    };

/** Returns the number of legs from the origin to the first waypoint with a charge target. */
export function getLoggableLegCount({ legs }: Pick<RouteOption, 'legs'>): number {
  return countLegsToNextCharge(legs);
}

/** Returns null when no valid `consumptionWhKm` makes `vehicle` use `usedPct` on the ride. */
function solveConsumptionWhKm(
  { vehicle, plannedVehicle, route, legIndex }: LoggedRide,
  usedPct: number
): number | null {
  const legs = route.legs.slice(0, legIndex + 1);

  function estimateUsedPct(consumptionWhKm: number): number {
    const scale = consumptionWhKm / plannedVehicle.consumptionWhKm;
    const energyWh = sumBy(legs, (leg) =>
      addElevationEnergyWh(scale * getFlatEnergyWh(plannedVehicle.massKg, leg), vehicle.massKg, leg)
    );
    return convertEnergyToPct(energyWh, vehicle);
  }

  const { min, max } = VEHICLE_RANGES.consumptionWhKm;
  if (roundToTenth(estimateUsedPct(min)) > usedPct) return null;
  // The floor on each leg's energy makes the sum piecewise linear, so it is solved by bisection.
  const stepCount = findLowestInteger(
    { min: min * SOLVER_STEPS_PER_WH_KM, max: max * SOLVER_STEPS_PER_WH_KM },
    (count) => estimateUsedPct(count / SOLVER_STEPS_PER_WH_KM) >= usedPct
  );
  return stepCount === null ? null : roundToTenth(stepCount / SOLVER_STEPS_PER_WH_KM);
}

function scaleHighwayConsumptionWhKm(vehicle: Vehicle, scale: number): number | null {
  if (vehicle.highwayConsumptionWhKm === null) return null;
  const { min, max } = VEHICLE_RANGES.highwayConsumptionWhKm;
  return clamp(roundToTenth(vehicle.highwayConsumptionWhKm * scale), min, max);
}

/** Returns figures halfway between the vehicle's own and those that the ride implies. */
export function calibrateVehicle(ride: LoggedRide): CalibrationResult {
  const { vehicle, route, startChargePct, legIndex, actualArrivalPct } = ride;
  const legCount = getLoggableLegCount(route);
  if (legIndex >= legCount) {
    throw new RangeError(`legIndex must be below ${legCount}, received ${legIndex}`);
  }

  const usedPct = roundToTenth(startChargePct - actualArrivalPct);
  if (usedPct < MIN_CALIBRATION_USAGE_PCT) return { status: 'declined', reason: 'usageTooLow' };

  const measuredConsumptionWhKm = solveConsumptionWhKm(ride, usedPct);
  if (measuredConsumptionWhKm === null) return { status: 'declined', reason: 'outOfRange' };

  const consumptionWhKm = roundToTenth((vehicle.consumptionWhKm + measuredConsumptionWhKm) / 2);
  const scale = consumptionWhKm / vehicle.consumptionWhKm;
  return {
    status: 'calibrated',
    measuredConsumptionWhKm,
    figures: {
      consumptionWhKm,
      highwayConsumptionWhKm: scaleHighwayConsumptionWhKm(vehicle, scale),
    },
  };
}
