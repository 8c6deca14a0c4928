import type { PlanningApi } from '../api/planning';
import type { RequestOptions } from '../api/requestOptions';
import { addChargingStops } from '../charging/chargingStops';
import { dropDivertedRoutes, dropDuplicateRoutes } from '../charging/redundantRoutes';
import { fetchRouteChargers } from '../charging/routeChargers';
import { addMissingElevations } from '../conditions/missingElevations';
import { fetchRouteWeather } from '../conditions/weatherSamples';
import { getItem } from '../math/getItem';
import type { RouteOption } from '../schemas/routeOption';
import { runAbortable } from './abortable';
import { type DecodedRoute, fetchDecodedRoutes } from './decodedRoute';
import { parsePlanRequest, type PlanContext, type PlanRequest } from './planRequest';
import { estimateRoute, type RouteEstimate } from './routeEstimate';

export type PlanStep = 'routing' | 'conditions' | 'charging';

interface PlanOptions extends RequestOptions {
  /** Called as each step starts. `charging` is skipped when no route needs it. */
  onStep?: (step: PlanStep) => void;
}

async function fetchEstimates(
  routes: DecodedRoute[],
  context: PlanContext
): Promise<RouteEstimate[]> {
  const [completedRoutes, weatherByRoute] = await Promise.all([
    addMissingElevations(routes, context),
    fetchRouteWeather(routes, context),
  ]);
  return completedRoutes.map((route, index) =>
    estimateRoute(route, getItem(weatherByRoute, index), context.request)
  );
}

async function planRoutes(
  context: PlanContext,
  onStep: PlanOptions['onStep']
): Promise<RouteOption[]> {
  const { waypoints, autoCharge } = context.request;

  onStep?.('routing');
  const routes = await fetchDecodedRoutes({ waypoints, alternatives: true }, context);

  onStep?.('conditions');
  // The lookups start now to save a round trip. Only a route that needs a stop waits for its own.
  const chargerLookups = autoCharge
    ? routes.map((route) => fetchRouteChargers(route, context))
    : [];
  const estimates = await fetchEstimates(routes, context);
  const options = estimates.map((estimate) => estimate.option);
  if (!autoCharge || options.every((option) => option.status === 'ok')) return options;

  onStep?.('charging');
  const optionsWithStops = await Promise.all(
    estimates.map(async (estimate, index) =>
      estimate.option.status === 'ok'
        ? estimate.option
        : addChargingStops(estimate, await getItem(chargerLookups, index), context)
    )
  );
  return dropDuplicateRoutes(dropDivertedRoutes(optionsWithStops, options));
}

/**
 * Returns up to three estimated routes, in the router's order. Rejects with `ApiError`, or with an
 * error named `AbortError` once `signal` aborts.
 */
export async function planTrip(
  request: PlanRequest,
  api: PlanningApi,
  { signal, onStep }: PlanOptions = {}
): Promise<RouteOption[]> {
  const parsedRequest = parsePlanRequest(request);
  const options = await runAbortable(
    (task) => planRoutes({ request: parsedRequest, api, signal: task.signal }, onStep),
    { signal }
  );
  return options.map((option, index) => ({ ...option, index }));
}
