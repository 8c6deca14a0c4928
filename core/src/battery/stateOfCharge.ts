import { roundToTenth } from '../math/roundToTenth';
import type { Leg } from '../schemas/routeOption';
import type { Vehicle } from '../schemas/vehicle';

export const DEFAULT_CHARGE_TARGET_PCT = 80;

type Battery = Pick<Vehicle, 'capacityKwh' | 'chargerPowerKw'>;

/** The inputs that can change without a new request. */
export interface BatterySettings {
  vehicle: Battery;
  startChargePct: number;
  reservePct: number;
}

type LegArrival = Pick<Leg, 'arrivalPct' | 'chargeTargetPct'>;

export function convertEnergyToPct(energyWh: number, { capacityKwh }: Battery): number {
  return (energyWh / (capacityKwh * 1000)) * 100;
}

export function getArrivalPct(vehicle: Battery, departurePct: number, energyWh: number): number {
  return roundToTenth(departurePct - convertEnergyToPct(energyWh, vehicle));
}

/** Returns the charge with which the rider leaves the waypoint at the end of `leg`. */
export function getDeparturePct(leg: LegArrival): number {
  return Math.max(leg.arrivalPct, leg.chargeTargetPct ?? leg.arrivalPct);
}

/** Returns the charge with which the rider leaves each waypoint, starting with the origin. */
export function getDeparturesPct(legs: readonly LegArrival[], startChargePct: number): number[] {
  return [startChargePct, ...legs.map(getDeparturePct)];
}

/** Returns the time to charge from `arrivalPct`, or from empty if that is negative. */
export function getDwellS(vehicle: Battery, arrivalPct: number, targetPct: number | null): number {
  if (targetPct === null || targetPct <= arrivalPct) return 0;
  const chargedKwh = ((targetPct - Math.max(0, arrivalPct)) / 100) * vehicle.capacityKwh;
  return Math.round((chargedKwh / vehicle.chargerPowerKw) * 3600);
}

/** Adds `arrivalPct` and `dwellS`. Each leg starts from the rounded arrival before it. */
export function simulateLegs<Input extends Pick<Leg, 'energyWh' | 'chargeTargetPct'>>(
  legs: readonly Input[],
  vehicle: Battery,
  startChargePct: number
): (Input & Pick<Leg, 'arrivalPct' | 'dwellS'>)[] {
  let departurePct = startChargePct;
  return legs.map((leg) => {
    const { energyWh, chargeTargetPct } = leg;
    const arrivalPct = getArrivalPct(vehicle, departurePct, energyWh);
    departurePct = getDeparturePct({ arrivalPct, chargeTargetPct });
    return { ...leg, arrivalPct, dwellS: getDwellS(vehicle, arrivalPct, chargeTargetPct) };
  });
}

/** Counts the legs up to the first waypoint with a charge target, or all legs if none has one. */
export function countLegsToNextCharge(legs: readonly Leg[]): number {
  const legIndex = legs.findIndex((leg) => leg.chargeTargetPct !== null);
  return legIndex === -1 ? legs.length : legIndex + 1;
}
