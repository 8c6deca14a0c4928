import { ApiError, type ApiErrorCode, type PlanningApi } from '@arrivolt/core';
import pTimeout from 'p-timeout';

import { queryClient, REQUEST_TIMEOUT_MS } from '@/shared/api';

const ROUTE_STALE_TIME_MS = 5 * 60_000;
const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 500;
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['networkError', 'upstreamError', 'internalError'];

function shouldRetry(retryCount: number, error: Error): boolean {
  const isTransient = error instanceof ApiError && TRANSIENT_ERROR_CODES.includes(error.code);
  return isTransient && retryCount < MAX_RETRY_COUNT;
}

/** Caches and retries `fetchRoutes`. One timeout covers all the attempts of a call. */
export function addRouteCache(api: PlanningApi): PlanningApi {
  return {
    ...api,
    fetchRoutes(request, options) {
      const queryKey = ['routes', request];
      options?.signal?.addEventListener('abort', () => {
        void queryClient.cancelQueries({ queryKey, exact: true });
      });
      const routes = queryClient.query({
        queryKey,
        queryFn: ({ signal }) => api.fetchRoutes(request, { signal }),
        staleTime: ROUTE_STALE_TIME_MS,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
      });
      return pTimeout(routes, {
        milliseconds: REQUEST_TIMEOUT_MS,
        message: new ApiError('timeout', `fetchRoutes exceeded ${REQUEST_TIMEOUT_MS} ms`),
      });
    },
  };
}
