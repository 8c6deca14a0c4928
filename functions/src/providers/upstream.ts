import { ApiError } from '@arrivolt/core';
import type { z } from 'zod';

/** Below the app's 15 s, so that the app receives the cause before it stops waiting. */
export const UPSTREAM_TIMEOUT_MS = 12_000;

interface UpstreamRequest extends RequestInit {
  query?: Record<string, string>;
}

export interface UpstreamResponse {
  engineName: string;
  status: number;
  /** Undefined when the body is not JSON. */
  json: unknown;
}

export type FetchUpstream = (path: string, request: UpstreamRequest) => Promise<UpstreamResponse>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // Overpass reports some failures as HTML, and Open-Meteo as text after partial JSON.
    return undefined;
  }
}

/** Error messages are logged, so they hold neither the URL nor a body: both have coordinates. */
export function createUpstreamClient(engineName: string, baseUrl: string): FetchUpstream {
  return async (path, { query, signal, ...init }) => {
    const url = new URL(baseUrl.replace(/\/$/, '') + path);
    url.search = new URLSearchParams(query).toString();
    const timeoutSignal = signal ?? AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);

    try {
      const response = await fetch(url, { ...init, signal: timeoutSignal });
      return { engineName, status: response.status, json: parseJson(await response.text()) };
    } catch (cause) {
      throw timeoutSignal.aborted
        ? new ApiError('upstreamTimeout', `The request to ${engineName} timed out`, { cause })
        : new ApiError('upstreamError', `The connection to ${engineName} failed`, { cause });
    }
  };
}

export function parseUpstreamResponse<Body>(
  { engineName, status, json }: UpstreamResponse,
  schema: z.ZodType<Body>
): Body {
  if (status !== 200) {
    throw new ApiError('upstreamError', `${engineName} responded with HTTP ${status}`);
  }

  const result = schema.safeParse(json);
  if (!result.success) {
    throw new ApiError('upstreamError', `${engineName} responded with an invalid body`, {
      cause: result.error,
    });
  }
  return result.data;
}
