import { ApiError } from '@arrivolt/core';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

const WINDOW_MS = 60_000;
/** Uninterrupted type-ahead search makes about 200 requests a minute, a 1,000-record sync 10. */
const MAX_REQUEST_COUNT = 600;

/** Stops a looping client. Each instance of the function counts in its own memory. */
export function limitRequestRate(): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: MAX_REQUEST_COUNT,
    standardHeaders: true,
    legacyHeaders: false,
    // onInit creates the app once, but within the first request, which this check rejects.
    validate: { creationStack: false },
    keyGenerator: (_request, response) => response.locals.uid,
    handler: (_request, _response, next) => {
      next(
        new ApiError('rateLimited', `More than ${MAX_REQUEST_COUNT} requests in ${WINDOW_MS} ms`)
      );
    },
  });
}
