import { z } from 'zod';

const serverErrorCodeSchema = z.enum([
  'invalidRequest',
  'unauthenticated',
  'forbidden',
  'cloudDataDeleted',
  'noRoute',
  'noRoadNearby',
  'routeTooLong',
  'rateLimited',
  'internalError',
  'upstreamError',
  'upstreamTimeout',
]);

export const errorResponseSchema = z.object({
  error: z.object({
    code: serverErrorCodeSchema,
    message: z.string(),
    legIndex: z.int().optional(),
    waypointIndex: z.int().optional(),
  }),
});

export type ServerErrorCode = z.infer<typeof serverErrorCodeSchema>;

/** The client raises `timeout` and `networkError` when no response arrives. */
export type ApiErrorCode = ServerErrorCode | 'timeout' | 'networkError';

interface ApiErrorOptions {
  /** The leg that caused `noRoute`, `noRoadNearby` or `routeTooLong`. */
  legIndex?: number;
  /** The waypoint that caused `noRoadNearby`. */
  waypointIndex?: number;
  cause?: unknown;
}

/** The one error type of the HTTP contract, thrown by the function and by its client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly legIndex: number | undefined;
  readonly waypointIndex: number | undefined;

  constructor(
    code: ApiErrorCode,
    message: string,
    { legIndex, waypointIndex, cause }: ApiErrorOptions = {}
  ) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.legIndex = legIndex;
    this.waypointIndex = waypointIndex;
  }
}
