import { type RouteOption, selectBestRouteIndex, type TripPlan } from '@arrivolt/core';

import { writeCachedResults } from './cachedResults';
import { getDraft, getResults, updateDraft } from './draftStore';
import { isRequestForTrip } from './inputComparison';
import { applyBatteryLevels, applyChargeTargets, reviseChargingStopTargets } from './recalculation';
import { getTrip } from './savedTrips';
import type { TripRequest, TripResults } from './tripResults';

export function selectRoute(selectedRouteIndex: number): void {
  const results = getResults();
  if (results?.routes[selectedRouteIndex]) updateDraft({}, { ...results, selectedRouteIndex });
}

/** An unchanged saved trip keeps its route. So does a plan with another charger, if it works. */
function findRetainedRoute(
  { routes, request }: Pick<TripResults, 'routes' | 'request'>,
  trip: TripPlan | null
): RouteOption | undefined {
  if (trip && isRequestForTrip(request, trip)) return routes[trip.selectedRouteIndex];

  const earlierResults = getResults();
  if (!earlierResults) return undefined;
  const route = routes[earlierResults.selectedRouteIndex];
  const excludesAnotherCharger =
    request.excludedChargerIds.length > earlierResults.request.excludedChargerIds.length;
  return excludesAnotherCharger && route?.status === 'ok' ? route : undefined;
}

/** Applies the draft's levels and targets, which can change while `request` is in flight. */
export function setPlannedRoutes(request: TripRequest, routes: RouteOption[]): void {
  const draft = getDraft();
  const trip = getTrip(draft.tripId);
  const plannedResults = applyBatteryLevels(
    { request, routes, selectedRouteIndex: 0, plannedAt: new Date().toISOString() },
    draft
  );
  const chargingStopTargets = reviseChargingStopTargets(draft.chargingStopTargets, plannedResults);
  const targetedResults = applyChargeTargets(plannedResults, { ...draft, chargingStopTargets });
  const selectedRouteIndex =
    findRetainedRoute({ routes, request }, trip)?.index ??
    selectBestRouteIndex(targetedResults.routes);
  const results = { ...targetedResults, selectedRouteIndex };

  updateDraft({ chargingStopTargets }, results);
  if (trip) void writeCachedResults(trip, results);
}
