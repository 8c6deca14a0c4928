import { ApiError } from '@arrivolt/core';
import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

declare module 'express-serve-static-core' {
  interface Request {
    /** Cloud Functions reads the request and sets `rawBody` and `body` before it calls the app. */
    rawBody?: Buffer;
  }
}

const MAX_BODY_BYTES = 5_000_000;
const MAX_REPORTED_ISSUE_COUNT = 5;

export function parseBody<Body>(request: Request, schema: z.ZodType<Body>): Body {
  const bodyBytes = request.rawBody?.length ?? 0;
  if (bodyBytes > MAX_BODY_BYTES) {
    throw new ApiError(
      'invalidRequest',
      `The body must have at most ${MAX_BODY_BYTES} bytes, received ${bodyBytes}`
    );
  }

  const result = schema.safeParse(request.body);
  if (result.success) return result.data;

  const messages = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${z.core.toDotPath(['body', ...path])}: ${message}`);
  throw new ApiError('invalidRequest', messages.join('; '));
}

/** Validates the body with `schema`, and responds with the result of `handleRequest` as JSON. */
export function createEndpoint<Body>(
  schema: z.ZodType<Body>,
  handleRequest: (body: Body) => Promise<unknown>
): RequestHandler {
  return async (request, response) => {
    response.json(await handleRequest(parseBody(request, schema)));
  };
}
