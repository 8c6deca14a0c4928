import { sumBy } from 'es-toolkit/math/sumBy';

import { getLastItem } from '../math/getItem';
import { roundToTenth } from '../math/roundToTenth';
import type { Leg, RouteOption } from '../schemas/routeOption';

type WeatherField = 'tempC' | 'windKmh' | 'headwindKmh';

export interface RouteSummary extends Pick<Leg, WeatherField> {
  energyWh: number;
  climbM: number;
  descentM: number;
  /** The charge at the destination. */
  arrivalPct: number;
  /** Charging time on the way. Charging at the destination does not lengthen the trip. */
  dwellS: number;
  totalDurationS: number;
  /** The stops on the way that add charge, the rider's own included. */
  chargingStopCount: number;
}

/** Returns the distance-weighted mean over the legs that have weather, or null if none has. */
function getWeatherMean(legs: readonly Leg[], field: WeatherField): number | null {
  const legsWithWeather = legs.filter((leg) => leg[field] !== null);
  const distanceM = sumBy(legsWithWeather, (leg) => leg.distanceM);
  if (distanceM === 0) return null;
  return roundToTenth(
    sumBy(legsWithWeather, (leg) => (leg[field] ?? 0) * leg.distanceM) / distanceM
  );
}

export function summarizeRoute({ legs, durationS }: RouteOption): RouteSummary {
  const chargingLegs = legs.slice(0, -1).filter((leg) => leg.dwellS > 0);
  const dwellS = sumBy(chargingLegs, (leg) => leg.dwellS);
  return {
    energyWh: sumBy(legs, (leg) => leg.energyWh),
    climbM: sumBy(legs, (leg) => leg.climbM),
    descentM: sumBy(legs, (leg) => leg.descentM),
    arrivalPct: getLastItem(legs).arrivalPct,
    dwellS,
    totalDurationS: durationS + dwellS,
    chargingStopCount: chargingLegs.length,
    tempC: getWeatherMean(legs, 'tempC'),
    windKmh: getWeatherMean(legs, 'windKmh'),
    headwindKmh: getWeatherMean(legs, 'headwindKmh'),
  };
}
