import type { GeocodingApi, PlanningApi } from '@arrivolt/core';

/** One function for each data endpoint. Each rejects with an `ApiError`. */
export type Providers = GeocodingApi & PlanningApi;

export type RoutingProvider = Pick<Providers, 'fetchRoutes' | 'fetchElevations'>;
export type WeatherProvider = Pick<Providers, 'fetchWeather'>;
export type ChargerProvider = Pick<Providers, 'fetchChargers'>;
