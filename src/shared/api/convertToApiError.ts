import { ApiError, errorResponseSchema } from '@arrivolt/core';
import { AxiosError, isAxiosError } from 'axios';
import { TimeoutError } from 'p-timeout';
import { ZodError } from 'zod';

/** Sets no `cause`: an Axios error holds the token and the request body. */
export function convertToApiError(error: unknown, path: string): ApiError {
  if (error instanceof ApiError) return error;
  if (
    error instanceof TimeoutError ||
    (isAxiosError(error) && error.code === AxiosError.ECONNABORTED)
  ) {
    return new ApiError('timeout', `POST ${path} timed out`);
  }
  if (error instanceof ZodError) {
    return new ApiError('internalError', `POST ${path} returned an invalid body`);
  }
  if (!isAxiosError(error) || !error.response) {
    return new ApiError('networkError', `POST ${path} received no response`);
  }
  const { data } = errorResponseSchema.safeParse(error.response.data);
  if (!data) {
    return new ApiError('internalError', `POST ${path} returned status ${error.response.status}`);
  }
  const { code, message, ...indexes } = data.error;
  return new ApiError(code, message, indexes);
}
