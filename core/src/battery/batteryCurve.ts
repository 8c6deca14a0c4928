import { groupBy } from 'es-toolkit/array/groupBy';
import { clamp } from 'es-toolkit/math/clamp';

import { getItem, getLastItem } from '../math/getItem';
import {
  findFractionalIndex,
  getFraction,
  interpolate,
  interpolateItems,
} from '../math/interpolation';
import type { RouteOption } from '../schemas/routeOption';
import { type BatterySettings, getDeparturesPct, simulateLegs } from './stateOfCharge';

export interface CurvePoint {
  legIndex: number;
  distanceM: number;
  elevationM: number;
  /** Negative beyond the point where the battery is empty. */
  batteryPct: number;
}

/** A stop has two points at the same distance: the arrival, then the departure. */
export function getBatteryCurve(route: RouteOption, settings: BatterySettings): CurvePoint[] {
  const legs = simulateLegs(route.legs, settings.vehicle, settings.startChargePct);
  const departuresPct = getDeparturesPct(legs, settings.startChargePct);
  const legProfiles = Object.values(groupBy(route.batteryProfile, (point) => point.legIndex));

  return legProfiles.flatMap((profile) => {
    const { legIndex, energyWh: legEnergyWh } = getLastItem(profile);
    const departurePct = getItem(departuresPct, legIndex);
    const { arrivalPct } = getItem(legs, legIndex);
    // Scaling by the share of the leg's energy makes the curve end at the rounded arrivalPct.
    return profile.map(({ distanceM, elevationM, energyWh }) => ({
      legIndex,
      distanceM,
      elevationM,
      batteryPct: interpolate(departurePct, arrivalPct, getFraction(0, legEnergyWh, energyWh)),
    }));
  });
}

/** Returns the point at `distanceM`, clamped to the curve. At a stop, that is the arrival. */
export function interpolateCurve(curve: readonly CurvePoint[], distanceM: number): CurvePoint {
  const distancesM = curve.map((point) => point.distanceM);
  const index = findFractionalIndex(distancesM, distanceM);
  return {
    legIndex: getItem(curve, Math.ceil(index)).legIndex,
    distanceM: clamp(distanceM, 0, getLastItem(distancesM)),
    elevationM: interpolateItems(curve, index, (point) => point.elevationM),
    batteryPct: interpolateItems(curve, index, (point) => point.batteryPct),
  };
}
