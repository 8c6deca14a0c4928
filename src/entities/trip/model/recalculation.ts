import {
  applyChargeTarget,
  DEFAULT_CHARGE_TARGET_PCT,
  findMinimumChargeTargetPct,
  recalculateRoute,
  type RouteOption,
  type TripInputs,
} from '@arrivolt/core';

import type { TripDraft } from './tripDraft';
import type { TripResults } from './tripResults';

/** A failed search for charging stops says nothing about a trip with more usable charge. */
function clearChargingFailure(route: RouteOption): RouteOption {
  if (route.plannedStatus === 'ok' || route.chargingStatus === 'requestFailed') return route;
  return { ...route, chargingStatus: 'notNeeded', nearbyConnectors: [] };
}

export function applyBatteryLevels(
  results: TripResults,
  { startChargePct, reservePct }: Pick<TripDraft, 'startChargePct' | 'reservePct'>
): TripResults {
  const request = { ...results.request, startChargePct, reservePct };
  const routes = results.routes.map((route) => recalculateRoute(route, request));
  const hasMoreCharge =
    startChargePct > results.request.startChargePct || reservePct < results.request.reservePct;
  return { ...results, request, routes: hasMoreCharge ? routes.map(clearChargingFailure) : routes };
}

/** A target at one of the rider's stops applies to every route, one at a charger to its own. */
export function applyChargeTargets(results: TripResults, draft: TripDraft): TripResults {
  const { stops, chargingStopTargets } = draft;
  const waypoints = results.request.waypoints.map((waypoint) => {
    const { chargeTargetPct } = stops.find((stop) => stop.id === waypoint.id) ?? waypoint;
    return { ...waypoint, chargeTargetPct };
  });
  const request = { ...results.request, waypoints, chargingStopTargets };
  const routes = results.routes.map((plannedRoute) => {
    const ownTargets = chargingStopTargets.filter(
      ({ routeIndex }) => routeIndex === plannedRoute.index
    );
    return [...stops, ...ownTargets].reduce(
      (route, { id, chargeTargetPct }) => applyChargeTarget(route, id, chargeTargetPct, request),
      plannedRoute
    );
  });
  return { ...results, request, routes };
}

/**
 * Keeps the targets whose charging stop is still on its route in the new `results`. One that no
 * longer keeps the reserve, in colder weather for example, rises to the lowest that does.
 */
export function reviseChargingStopTargets(
  targets: TripInputs['chargingStopTargets'],
  { routes, request }: TripResults
): TripInputs['chargingStopTargets'] {
  return targets.flatMap((target) => {
    const route = routes[target.routeIndex];
    if (!route?.waypoints.some((waypoint) => waypoint.id === target.id)) return [];
    const minimumPct = findMinimumChargeTargetPct(route, target.id, request) ?? Infinity;
    const requiredPct = Math.min(minimumPct, DEFAULT_CHARGE_TARGET_PCT);
    return [{ ...target, chargeTargetPct: Math.max(target.chargeTargetPct ?? 0, requiredPct) }];
  });
}
