import {
  createElevationProfile,
  type ElevationPoint,
  interpolateElevation,
} from '../conditions/elevationProfile';
import { getLegWeather, type LegWeather, type WeatherSample } from '../conditions/legWeather';
import { createEquivalentDistance } from '../energy/equivalentDistance';
import { estimateLegEnergyWh } from '../energy/legEnergy';
import { getFraction } from '../math/interpolation';
import type { DecodedLeg } from './decodedRoute';
import type { ParsedPlanRequest } from './planRequest';

/** A leg with its conditions, which can be estimated up to any distance. */
export interface LegModel extends DecodedLeg {
  weather: LegWeather;
  weatherSamples: WeatherSample[];
  /** Applies the energy formula to the first `distanceM` of the leg. */
  estimateUpTo: (distanceM: number) => ElevationPoint & { energyWh: number };
}

export function createLegModel(
  vehicle: ParsedPlanRequest['vehicle'],
  leg: DecodedLeg,
  weatherSamples: WeatherSample[]
): LegModel {
  const weather = getLegWeather(leg, weatherSamples);
  const elevationProfile = createElevationProfile(leg.elevationsM);
  const getEquivalentDistanceM = createEquivalentDistance(vehicle, leg.sections);

  return {
    ...leg,
    weather,
    weatherSamples,
    estimateUpTo: (distanceM) => {
      const fraction = getFraction(0, leg.distanceM, distanceM);
      const { elevationM, climbM, descentM } = interpolateElevation(elevationProfile, fraction);
      const energyWh = estimateLegEnergyWh(vehicle, {
        distanceM: getEquivalentDistanceM(distanceM),
        climbM,
        descentM,
        tempC: weather.tempC,
        headwindKmh: weather.headwindKmh,
      });
      return { elevationM, climbM, descentM, energyWh };
    },
  };
}
