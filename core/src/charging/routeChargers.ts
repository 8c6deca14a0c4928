import { getDistanceM } from '../geometry/distance';
import { runAbortable } from '../planning/abortable';
import type { DecodedRoute } from '../planning/decodedRoute';
import type { PlanContext } from '../planning/planRequest';
import type { Charger } from '../schemas/charger';

export const CHARGER_SEARCH_RADIUS_M = 2000;

/** OpenStreetMap often maps one site as several stations, such as one for each post. */
export const SITE_RADIUS_M = 150;

function dropExcludedSites(chargers: Charger[], excludedChargerIds: string[]): Charger[] {
  const excludedChargers = chargers.filter((charger) => excludedChargerIds.includes(charger.id));
  return chargers.filter((charger) =>
    excludedChargers.every((excluded) => getDistanceM(charger, excluded) > SITE_RADIUS_M)
  );
}

/** Returns the chargers near `route` that the rider has not excluded, or null on any failure. */
export function fetchRouteChargers(
  { polyline }: DecodedRoute,
  { request, api, signal }: PlanContext
): Promise<Charger[] | null> {
  const chargersRequest = { polyline, withinM: CHARGER_SEARCH_RADIUS_M };
  return runAbortable((options) => api.fetchChargers(chargersRequest, options), { signal }).then(
    (chargers) => dropExcludedSites(chargers, request.excludedChargerIds),
    () => null
  );
}
