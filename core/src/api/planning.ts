import { z } from 'zod';

import { type Charger, chargerSchema } from '../schemas/charger';
import { coordinateSchema } from '../schemas/place';
import { createRangeSchema } from '../schemas/range';
import { timestampSchema } from '../schemas/record';
import { MAX_CHARGING_STOP_COUNT, MAX_ROUTE_COUNT, MAX_STOP_COUNT } from '../schemas/tripPlan';
import { VEHICLE_RANGES } from '../schemas/vehicle';
import type { RequestOptions } from './requestOptions';

export const ELEVATION_INTERVAL_M = 100;
export const MAX_LEG_DISTANCE_M = 500_000;
export const MAX_TRIP_DISTANCE_M = 2_000_000;

const MAX_WAYPOINT_COUNT = 1 + MAX_STOP_COUNT + MAX_CHARGING_STOP_COUNT;
// The next three limits leave room for MAX_ROUTE_COUNT routes of MAX_TRIP_DISTANCE_M.
const MAX_WEATHER_POINT_COUNT = 500;
const MAX_ELEVATION_POINT_COUNT = 65_000;
const MAX_POLYLINE_LENGTH = 1_000_000;
const MAX_CHARGER_RADIUS_M = 5000;

export const routeRequestSchema = z.object({
  waypoints: z.array(coordinateSchema).min(2).max(MAX_WAYPOINT_COUNT),
  avoidHighways: z.boolean(),
  alternatives: z.boolean(),
  topSpeedKmh: createRangeSchema(VEHICLE_RANGES.topSpeedKmh),
});

const routeSectionSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  isFerry: z.boolean(),
});

const routeLegSchema = z.object({
  polyline: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  /** The road's elevation every `ELEVATION_INTERVAL_M`, plus the endpoint. */
  elevationsM: z.array(z.number().nullable()).nullable(),
  sections: z.array(routeSectionSchema),
});

const routeSchema = z.object({
  polyline: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  legs: z.array(routeLegSchema).min(1),
});

export const routeResponseSchema = z.array(routeSchema).min(1).max(MAX_ROUTE_COUNT);

export const weatherRequestSchema = z.object({
  points: z
    .array(coordinateSchema.extend({ forecastAt: timestampSchema }))
    .min(1)
    .max(MAX_WEATHER_POINT_COUNT),
});

const weatherSchema = z.object({
  tempC: z.number(),
  windKmh: z.number(),
  /** The direction that the wind comes from. */
  windDirDeg: z.number(),
});

export const weatherResponseSchema = z.array(weatherSchema.nullable());

export const elevationRequestSchema = z.object({
  points: z.array(coordinateSchema).min(1).max(MAX_ELEVATION_POINT_COUNT),
});

export const elevationResponseSchema = z.array(z.number().nullable());

export const chargersRequestSchema = z.object({
  polyline: z.string().min(1).max(MAX_POLYLINE_LENGTH),
  withinM: z.number().positive().max(MAX_CHARGER_RADIUS_M),
});

export const chargersResponseSchema = z.array(chargerSchema);

export type RouteRequest = z.infer<typeof routeRequestSchema>;
export type RouteSection = z.infer<typeof routeSectionSchema>;
export type RouteLeg = z.infer<typeof routeLegSchema>;
export type Route = z.infer<typeof routeSchema>;
export type WeatherRequest = z.infer<typeof weatherRequestSchema>;
export type Weather = z.infer<typeof weatherSchema>;
export type ElevationRequest = z.infer<typeof elevationRequestSchema>;
export type ChargersRequest = z.infer<typeof chargersRequestSchema>;

export interface PlanningApi {
  fetchRoutes: (request: RouteRequest, options?: RequestOptions) => Promise<Route[]>;
  fetchElevations: (
    request: ElevationRequest,
    options?: RequestOptions
  ) => Promise<(number | null)[]>;
  fetchWeather: (request: WeatherRequest, options?: RequestOptions) => Promise<(Weather | null)[]>;
  fetchChargers: (request: ChargersRequest, options?: RequestOptions) => Promise<Charger[]>;
}
