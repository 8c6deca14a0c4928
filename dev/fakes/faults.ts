import { ApiError, type ApiErrorCode, type RequestOptions } from '@arrivolt/core';
import { delay } from 'es-toolkit/promise';

import type { Providers } from '../../functions/src/providers/providers';

/** The call waits `delayMs`, then rejects with `errorCode`, or succeeds if there is none. */
export interface Fault {
  delayMs?: number;
  errorCode?: ApiErrorCode;
  legIndex?: number;
}

export type Faults = Partial<Record<keyof Providers, Fault>>;

export const FAILURE: Fault = { errorCode: 'upstreamError' };
/** Lasts as long as the app waits for a response. */
export const TIMEOUT: Fault = { delayMs: 15_000, errorCode: 'upstreamTimeout' };

type ProviderCall<Request, Response> = (
  request: Request,
  options?: RequestOptions
) => Promise<Response>;

/** Rejects like the API client when `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal | undefined): Promise<void> {
  return delay(delayMs, { signal }).catch(() => {
    throw new ApiError('networkError', 'The request was aborted');
  });
}

/** Reads `faults` on each call, so a test can change its properties between calls. */
export function injectFaults(providers: Providers, faults: Faults): Providers {
  function wrapCall<Request, Response>(
    name: keyof Providers,
    call: ProviderCall<Request, Response>
  ): ProviderCall<Request, Response> {
    return async (request, options) => {
      const { delayMs, errorCode, legIndex } = faults[name] ?? {};
      if (delayMs) await waitForDelay(delayMs, options?.signal);
      if (errorCode) throw new ApiError(errorCode, `Injected fault in ${name}`, { legIndex });
      return call(request, options);
    };
  }

  return {
    searchPlaces: wrapCall('searchPlaces', providers.searchPlaces),
    fetchNearestPlace: wrapCall('fetchNearestPlace', providers.fetchNearestPlace),
    fetchRoutes: wrapCall('fetchRoutes', providers.fetchRoutes),
    fetchElevations: wrapCall('fetchElevations', providers.fetchElevations),
    fetchWeather: wrapCall('fetchWeather', providers.fetchWeather),
    fetchChargers: wrapCall('fetchChargers', providers.fetchChargers),
  };
}
