import type { Weather, WeatherRequest } from '../api/planning';
import { getItem } from '../math/getItem';
import { getPrefixSums } from '../math/prefixSums';
import { runAbortable } from '../planning/abortable';
import type { DecodedRoute } from '../planning/decodedRoute';
import type { PlanContext } from '../planning/planRequest';
import { getWeatherIntervals, type WeatherSample } from './legWeather';

const WEATHER_TIMEOUT_MS = 5000;

type ForecastPoint = WeatherRequest['points'][number];

/** The samples of one route, by leg index. A leg without weather has no sample. */
export type RouteWeather = WeatherSample[][];

/** Returns the points of each leg, with the time at which the rider passes them, without dwell. */
function getForecastPoints(route: DecodedRoute, departureMs: number): ForecastPoint[][] {
  const legStartsS = getPrefixSums(route.legs.map((leg) => leg.durationS));
  return route.legs.map((leg, legIndex) =>
    getWeatherIntervals(leg).map(({ center, centerFraction }) => {
      const elapsedS = getItem(legStartsS, legIndex) + centerFraction * leg.durationS;
      return { ...center, forecastAt: new Date(departureMs + elapsedS * 1000).toISOString() };
    })
  );
}

/** Samples all `routes` in one request. A failure or timeout resolves with no samples. */
export async function fetchRouteWeather(
  routes: DecodedRoute[],
  { request, api, signal }: PlanContext
): Promise<RouteWeather[]> {
  const departureMs = request.departureAt === null ? Date.now() : Date.parse(request.departureAt);
  const pointsByRoute = routes.map((route) => getForecastPoints(route, departureMs));
  const points = pointsByRoute.flat(2);

  const forecasts = await runAbortable((options) => api.fetchWeather({ points }, options), {
    signal,
    timeoutMs: WEATHER_TIMEOUT_MS,
  }).catch((error: unknown): Weather[] => {
    if (signal.aborted) throw error;
    return [];
  });
  const forecastByPoint = new Map(points.map((point, index) => [point, forecasts[index]]));

  function getSamples(legPoints: ForecastPoint[]): WeatherSample[] {
    return legPoints.flatMap((point) => {
      const forecast = forecastByPoint.get(point);
      return forecast ? [{ ...point, ...forecast }] : [];
    });
  }

  return pointsByRoute.map((pointsByLeg) => pointsByLeg.map(getSamples));
}
