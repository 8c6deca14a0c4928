import { ApiError, decodePolyline, encodePolyline, type RouteLeg } from '@arrivolt/core';
import { z } from 'zod';

import { parseUpstreamResponse, type UpstreamResponse } from '../upstream';

const SHAPE_PRECISION = 6;
/** Valhalla reports a missing elevation as about -500. The lowest road on Earth is above this. */
const MIN_ELEVATION_M = -450;

/** 170: disconnected regions; 442: no path. */
const NO_PATH_ERROR_CODES = [170, 442];
const DISTANCE_LIMIT_ERROR_CODE = 154;
const NO_ROAD_ERROR_CODE = 171;

/** `length` is in km and `time` in s. */
const extentSchema = z.object({ length: z.number(), time: z.number() });

const legSchema = z.object({
  shape: z.string(),
  summary: extentSchema.extend({ has_highway: z.boolean() }),
  maneuvers: z.array(extentSchema.extend({ ferry: z.boolean().default(false) })).default([]),
  elevation: z.array(z.number().nullable()).default([]),
});

const routeSchema = z.object({ trip: z.object({ legs: z.tuple([legSchema]) }) });
const responseSchema = routeSchema.extend({ alternates: z.array(routeSchema).default([]) });
const errorSchema = z.object({ error_code: z.int() });

type ValhallaLeg = z.infer<typeof legSchema>;

function convertToMetres(lengthKm: number): number {
  return Math.round(lengthKm * 1000);
}

function getElevationsM({ elevation, summary }: ValhallaLeg): RouteLeg['elevationsM'] {
  const elevationsM = elevation.map((elevationM) =>
    elevationM !== null && elevationM >= MIN_ELEVATION_M ? elevationM : null
  );
  const firstElevationM = elevationsM.find((elevationM) => elevationM !== null);
  if (firstElevationM === undefined) return null;

  // For a zero-length leg, Valhalla returns the elevations of the whole edge.
  return summary.length === 0 ? [firstElevationM, firstElevationM] : elevationsM;
}

export function convertToRouteLeg(leg: ValhallaLeg): RouteLeg {
  return {
    polyline: encodePolyline(decodePolyline(leg.shape, SHAPE_PRECISION)),
    distanceM: convertToMetres(leg.summary.length),
    durationS: leg.summary.time,
    elevationsM: getElevationsM(leg),
    sections: leg.maneuvers
      .filter((maneuver) => maneuver.length > 0)
      .map(({ length, time, ferry }) => ({
        distanceM: convertToMetres(length),
        durationS: time,
        isFerry: ferry,
      })),
  };
}

function getErrorCode(response: UpstreamResponse): number | undefined {
  return errorSchema.safeParse(response.json).data?.error_code;
}

export function isNoRoadResponse(response: UpstreamResponse): boolean {
  return getErrorCode(response) === NO_ROAD_ERROR_CODE;
}

/** Returns the route's leg followed by each alternate's, or no leg if there is no path. */
export function parseRouteResponse(response: UpstreamResponse, legIndex: number): ValhallaLeg[] {
  const errorCode = getErrorCode(response);
  if (errorCode === undefined) {
    const route = parseUpstreamResponse(response, responseSchema);
    return [route, ...route.alternates].map(({ trip }) => trip.legs[0]);
  }
  if (NO_PATH_ERROR_CODES.includes(errorCode)) return [];

  const message = `Valhalla rejected leg ${legIndex} with error_code ${errorCode}`;
  throw errorCode === DISTANCE_LIMIT_ERROR_CODE
    ? new ApiError('routeTooLong', message, { legIndex })
    : new ApiError('upstreamError', message);
}
