import type { Weather, WeatherRequest } from '@arrivolt/core';
import { chunk } from 'es-toolkit/array';
import { z } from 'zod';

import { formatDegrees } from '../degrees';
import type { WeatherProvider } from '../providers';
import { createUpstreamClient, parseUpstreamResponse } from '../upstream';

const HOUR_MS = 3_600_000;
/** Keeps the URL under 3 KB; common proxies refuse 8 KB. */
const BATCH_SIZE = 100;

const seriesSchema = z.array(z.number().nullable());

const forecastSchema = z.object({
  hourly: z.object({
    time: z.array(z.string()),
    temperature_2m: seriesSchema,
    wind_speed_10m: seriesSchema,
    wind_direction_10m: seriesSchema,
  }),
});

type Forecast = z.infer<typeof forecastSchema>;
type WeatherPoint = WeatherRequest['points'][number];

/** Open-Meteo returns an object for one location, and an array for several. */
function createResponseSchema(pointCount: number): z.ZodType<Forecast[]> {
  return pointCount === 1
    ? forecastSchema.transform((forecast) => [forecast])
    : z.array(forecastSchema).length(pointCount);
}

/** Returns the UTC hour in Open-Meteo's form, such as `2030-05-01T09:00`. */
function getNearestHour({ forecastAt }: WeatherPoint): string {
  const hourMs = Math.round(Date.parse(forecastAt) / HOUR_MS) * HOUR_MS;
  return new Date(hourMs).toISOString().replace(':00.000Z', '');
}

function createForecastQuery(points: WeatherPoint[]): Record<string, string> {
  const hours = points.map(getNearestHour);
  return {
    latitude: points.map((point) => formatDegrees(point.lat)).join(','),
    longitude: points.map((point) => formatDegrees(point.lng)).join(','),
    hourly: 'temperature_2m,wind_speed_10m,wind_direction_10m',
    wind_speed_unit: 'kmh',
    start_hour: hours.reduce((earliest, hour) => (hour < earliest ? hour : earliest)),
    end_hour: hours.reduce((latest, hour) => (hour > latest ? hour : latest)),
  };
}

function getWeather({ hourly }: Forecast, point: WeatherPoint): Weather | null {
  const hourIndex = hourly.time.indexOf(getNearestHour(point));
  const tempC = hourly.temperature_2m[hourIndex] ?? null;
  const windKmh = hourly.wind_speed_10m[hourIndex] ?? null;
  const windDirDeg = hourly.wind_direction_10m[hourIndex] ?? null;
  if (tempC === null || windKmh === null || windDirDeg === null) return null;
  return { tempC, windKmh, windDirDeg };
}

export function createOpenMeteoProvider(baseUrl: string): WeatherProvider {
  const fetchUpstream = createUpstreamClient('Open-Meteo', baseUrl);

  async function fetchBatch(points: WeatherPoint[]): Promise<(Weather | null)[]> {
    const response = await fetchUpstream('/v1/forecast', { query: createForecastQuery(points) });
    const forecasts = parseUpstreamResponse(response, createResponseSchema(points.length));
    // The returned coordinates belong to the model's grid, so forecasts are matched by index.
    return points.map((point, index) => {
      const forecast = forecasts[index];
      return forecast ? getWeather(forecast, point) : null;
    });
  }

  return {
    async fetchWeather({ points }) {
      const batches = chunk(points, BATCH_SIZE);
      const weatherByBatch = await Promise.all(batches.map(fetchBatch));
      return weatherByBatch.flat();
    },
  };
}
