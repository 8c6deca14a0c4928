import {
  type BatterySettings,
  DEFAULT_CHARGE_TARGET_PCT,
  getArrivalPct,
  getDeparturesPct,
  simulateLegs,
} from '../battery/stateOfCharge';
import { getItem } from '../math/getItem';
import type { Leg } from '../schemas/routeOption';
import type { Candidate } from './candidates';

/** A leg of the direct route, or the part of one before, between or after its charging stops. */
interface LegPart extends Pick<Leg, 'energyWh' | 'chargeTargetPct'> {
  /** The index of the leg in the direct route. */
  legIndex: number;
  /** 0 unless the part starts at a charging stop. */
  skippedEnergyWh: number;
  /** The charging stop at which the part ends; null for one of the rider's waypoints. */
  stop: Candidate | null;
}

export interface PredictedLeg extends LegPart {
  departurePct: number;
  arrivalPct: number;
}

function getEnergyToChargerWh(candidate: Candidate): number {
  return candidate.legEnergyWh + candidate.detourEnergyWh;
}

/** Returns how much less energy the rest of the leg takes from `stop` than from the leg's start. */
export function getSkippedEnergyWh(stop: Candidate): number {
  return stop.legEnergyWh - stop.detourEnergyWh;
}

function splitLeg(leg: Leg, legIndex: number, stops: readonly Candidate[]): LegPart[] {
  const legStops = stops.filter((stop) => stop.legIndex === legIndex);
  return [null, ...legStops].map((start, partIndex) => {
    const stop = legStops[partIndex] ?? null;
    const skippedEnergyWh = start ? getSkippedEnergyWh(start) : 0;
    return {
      legIndex,
      skippedEnergyWh,
      stop,
      energyWh: (stop ? getEnergyToChargerWh(stop) : leg.energyWh) - skippedEnergyWh,
      chargeTargetPct: stop ? DEFAULT_CHARGE_TARGET_PCT : leg.chargeTargetPct,
    };
  });
}

/** Predicts the legs of the route through `stops` from the direct route, without a request. */
export function predictLegs(
  directLegs: readonly Leg[],
  stops: readonly Candidate[],
  { vehicle, startChargePct }: BatterySettings
): PredictedLeg[] {
  const parts = directLegs.flatMap((leg, legIndex) => splitLeg(leg, legIndex, stops));
  const legs = simulateLegs(parts, vehicle, startChargePct);
  const departuresPct = getDeparturesPct(legs, startChargePct);
  return legs.map((leg, index) => ({ ...leg, departurePct: getItem(departuresPct, index) }));
}

/** Returns the predicted legs that end at the rider's waypoints: one for each of `directLegs`. */
export function predictWaypointLegs(
  directLegs: readonly Leg[],
  stops: readonly Candidate[],
  settings: BatterySettings
): PredictedLeg[] {
  return predictLegs(directLegs, stops, settings).filter((leg) => leg.stop === null);
}

/** Predicts the charge on arrival at `candidate`, which must lie beside `leg`. */
export function predictChargerArrivalPct(
  candidate: Candidate,
  leg: PredictedLeg,
  { vehicle }: BatterySettings
): number {
  const energyWh = getEnergyToChargerWh(candidate) - leg.skippedEnergyWh;
  return getArrivalPct(vehicle, leg.departurePct, energyWh);
}

export function getStops(legs: readonly PredictedLeg[]): Candidate[] {
  return legs.flatMap((leg) => leg.stop ?? []);
}
