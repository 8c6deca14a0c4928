import {
  chargersResponseSchema,
  elevationResponseSchema,
  geocodeResponseSchema,
  type GeocodingApi,
  type PlanningApi,
  type RequestOptions,
  reverseGeocodeResponseSchema,
  routeResponseSchema,
  type SyncApi,
  syncResponseSchema,
  weatherResponseSchema,
} from '@arrivolt/core';
import axios from 'axios';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { convertToApiError } from './convertToApiError';

export type ApiClient = GeocodingApi & PlanningApi & SyncApi;

export interface TokenOptions {
  /** The account that owns the data in the request's body. */
  userId?: string;
  forceRefresh?: boolean;
}

interface ApiClientOptions {
  baseUrl: string;
  getIdToken: (options: TokenOptions) => Promise<string>;
  /** Covers the token and the request together. */
  timeoutMs?: number;
}

type PostOptions = RequestOptions & TokenOptions;

type Endpoint<Response> = (body: object, options?: PostOptions) => Promise<Response>;

export const REQUEST_TIMEOUT_MS = 15_000;

/** Each method rejects with an `ApiError`. */
export function createApiClient({
  baseUrl,
  getIdToken,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  const httpClient = axios.create({ baseURL: baseUrl, timeout: timeoutMs });

  async function sendRequest(
    path: string,
    body: object,
    { signal, ...tokenOptions }: PostOptions
  ): Promise<unknown> {
    const headers = { Authorization: `Bearer ${await getIdToken(tokenOptions)}` };
    const response = await httpClient.post<unknown>(path, body, { headers, signal });
    return response.data;
  }

  function createEndpoint<Response>(path: string, schema: z.ZodType<Response>): Endpoint<Response> {
    return async (body, options = {}) => {
      try {
        const request = sendRequest(path, body, options).catch((error: unknown) => {
          if (convertToApiError(error, path).code !== 'unauthenticated') throw error;
          // The refresh replaces an expired token, and ends a revoked session.
          return sendRequest(path, body, { ...options, forceRefresh: true });
        });
        return schema.parse(await pTimeout(request, { milliseconds: timeoutMs }));
      } catch (error) {
        throw convertToApiError(error, path);
      }
    };
  }

  const postSync = createEndpoint('/sync', syncResponseSchema);
  const postCloudDeletion = createEndpoint('/deleteCloudData', z.unknown());

  return {
    searchPlaces: createEndpoint('/geocode', geocodeResponseSchema),
    fetchNearestPlace: createEndpoint('/reverseGeocode', reverseGeocodeResponseSchema),
    fetchRoutes: createEndpoint('/route', routeResponseSchema),
    fetchElevations: createEndpoint('/elevation', elevationResponseSchema),
    fetchWeather: createEndpoint('/weather', weatherResponseSchema),
    fetchChargers: createEndpoint('/chargers', chargersResponseSchema),
    syncRecords: (userId, request) => postSync(request, { userId }),
    deleteCloudData: async (userId) => {
      await postCloudDeletion({}, { userId });
    },
  };
}
