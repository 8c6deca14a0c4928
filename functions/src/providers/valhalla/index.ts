import { ApiError, type Coordinate, type RouteRequest } from '@arrivolt/core';
import { z } from 'zod';

import { getConsecutivePairs } from '../consecutivePairs';
import { createNoRoadError } from '../noRoadError';
import type { RoutingProvider } from '../providers';
import { assembleRoutes, type LegAlternatives } from '../routeAssembly';
import {
  createUpstreamClient,
  parseUpstreamResponse,
  UPSTREAM_TIMEOUT_MS,
  type UpstreamResponse,
} from '../upstream';
import {
  convertToLocation,
  createRouteQuery,
  shouldAvoidMotorways,
  WIDE_SNAP_OPTIONS,
} from './routeQuery';
import { convertToRouteLeg, isNoRoadResponse, parseRouteResponse } from './routeResponse';

export function createValhallaProvider(baseUrl: string): RoutingProvider {
  const fetchUpstream = createUpstreamClient('Valhalla', baseUrl);

  function postQuery(path: string, query: object, signal?: AbortSignal): Promise<UpstreamResponse> {
    return fetchUpstream(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(query),
      signal,
    });
  }

  async function fetchLegAlternatives(
    endpoints: [Coordinate, Coordinate],
    legIndex: number,
    request: RouteRequest
  ): Promise<LegAlternatives> {
    const queries = [
      createRouteQuery(endpoints, request),
      createRouteQuery(endpoints, request, WIDE_SNAP_OPTIONS),
    ];
    // All the requests of a leg share one timeout.
    const signal = AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);

    for (const query of queries) {
      const response = await postQuery('/route', query, signal);
      if (isNoRoadResponse(response)) {
        // Valhalla does not name the location, so a route from the start to itself tests that end.
        const startQuery = createRouteQuery([endpoints[0], endpoints[0]], request);
        const startResponse = await postQuery('/route', startQuery, signal);
        throw createNoRoadError(legIndex, isNoRoadResponse(startResponse) ? 'start' : 'end');
      }
      const [firstLeg, ...otherLegs] = parseRouteResponse(response, legIndex)
        .filter((leg) => !(leg.summary.has_highway && shouldAvoidMotorways(request)))
        .map(convertToRouteLeg);
      if (firstLeg) return [firstLeg, ...otherLegs];
    }
    throw new ApiError('noRoute', `Leg ${legIndex} has no path for this vehicle`, { legIndex });
  }

  return {
    async fetchRoutes(request) {
      // Promise.all would report the leg that fails soonest, not the first one of the trip.
      const results = await Promise.allSettled(
        getConsecutivePairs(request.waypoints).map((endpoints, legIndex) =>
          fetchLegAlternatives(endpoints, legIndex, request)
        )
      );
      const alternativesByLeg = results.map((result) => {
        if (result.status === 'rejected') throw result.reason;
        return result.value;
      });
      return assembleRoutes(alternativesByLeg);
    },

    async fetchElevations({ points }) {
      const response = await postQuery('/height', { shape: points.map(convertToLocation) });
      const schema = z.object({ height: z.array(z.number().nullable()).length(points.length) });
      return parseUpstreamResponse(response, schema).height;
    },
  };
}
