import { ApiError, type ApiErrorCode } from '@arrivolt/core';
import type { NextFunction, Request, Response } from 'express';
import * as logger from 'firebase-functions/logger';

const HTTP_STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  unauthenticated: 401,
  forbidden: 403,
  cloudDataDeleted: 409,
  noRoute: 422,
  noRoadNearby: 422,
  routeTooLong: 422,
  rateLimited: 429,
  internalError: 500,
  upstreamError: 502,
  networkError: 502,
  upstreamTimeout: 504,
  timeout: 504,
};

/** Omits the message of an unexpected error, in which a library may quote the rider's data. */
function describeError(error: Error): object {
  if (error instanceof ApiError) return { message: error.message, code: error.code };

  return {
    message: `Unexpected ${error.name}`,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+/gm),
  };
}

/** Express identifies an error handler by its four parameters. */
export function handleError(
  error: Error,
  request: Request,
  response: Response,
  _next: NextFunction
): void {
  const { code, message, legIndex, waypointIndex } =
    error instanceof ApiError ? error : new ApiError('internalError', 'Unexpected server error');
  const status = HTTP_STATUS_BY_CODE[code];

  if (status >= 500) {
    logger.write({ severity: 'ERROR', path: request.path, ...describeError(error) });
  }
  response.status(status).json({ error: { code, message, legIndex, waypointIndex } });
}
