import { minBy } from 'es-toolkit/array/minBy';
import { meanBy } from 'es-toolkit/math/meanBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Weather } from '../api/planning';
import { getDistanceM } from '../geometry/distance';
import { convertToRulerPoint, createRuler } from '../geometry/ruler';
import { roundToTenth } from '../math/roundToTenth';
import type { DecodedLeg } from '../planning/decodedRoute';
import type { Coordinate } from '../schemas/place';
import type { Leg } from '../schemas/routeOption';

const WEATHER_INTERVAL_M = 20_000;

export type WeatherSample = Weather & Coordinate;
export type LegWeather = Pick<Leg, 'tempC' | 'windKmh' | 'headwindKmh'>;

/** A part of a leg that has one weather, which is sampled at `center`. */
interface WeatherInterval {
  start: Coordinate;
  center: Coordinate;
  end: Coordinate;
  /** The position of `center`, from 0 to 1, along the leg. */
  centerFraction: number;
}

/** Divides `leg` into one or more intervals of equal length, about 20 km each. */
export function getWeatherIntervals({ path, distanceM }: DecodedLeg): WeatherInterval[] {
  const intervalCount = Math.max(1, Math.round(distanceM / WEATHER_INTERVAL_M));
  const intervalM = distanceM / intervalCount;
  return range(intervalCount).map((index) => ({
    start: path.getCoordinateAt(index * intervalM),
    center: path.getCoordinateAt((index + 0.5) * intervalM),
    end: path.getCoordinateAt((index + 1) * intervalM),
    centerFraction: (index + 0.5) / intervalCount,
  }));
}

/**
 * Returns the sum of headwind × length over the interval's segments, in km/h × m. In a constant
 * wind, that sum equals the value for the straight line from `start` to `end`.
 */
function integrateHeadwind(interval: WeatherInterval & Weather): number {
  const { start, center, end, windKmh, windDirDeg } = interval;
  const ruler = createRuler([center]);
  const bearingDeg = ruler.bearing(convertToRulerPoint(start), convertToRulerPoint(end));
  const angleRad = ((windDirDeg - bearingDeg) * Math.PI) / 180;
  return windKmh * Math.cos(angleRad) * getDistanceM(start, end);
}

/** Averages the weather along `leg` by distance. Each interval uses the nearest of `samples`. */
export function getLegWeather(leg: DecodedLeg, samples: readonly WeatherSample[]): LegWeather {
  const intervals = getWeatherIntervals(leg).flatMap((interval) => {
    const nearestSample = minBy(samples, (sample) => getDistanceM(sample, interval.center));
    return nearestSample ? [{ ...interval, ...nearestSample }] : [];
  });
  if (intervals.length === 0) return { tempC: null, windKmh: null, headwindKmh: null };

  const { lengthM } = leg.path;
  return {
    tempC: roundToTenth(meanBy(intervals, (interval) => interval.tempC)),
    windKmh: roundToTenth(meanBy(intervals, (interval) => interval.windKmh)),
    headwindKmh: lengthM === 0 ? 0 : roundToTenth(sumBy(intervals, integrateHeadwind) / lengthM),
  };
}
