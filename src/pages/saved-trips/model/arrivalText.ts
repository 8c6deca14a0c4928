import { findFirstBreach, summarizeRoute } from '@arrivolt/core';
import type { TFunction } from 'i18next';

import { getSelectedRoute, type TripResults } from '@/entities/trip';
import type { Formatter } from '@/shared/format';

/** Describes the arrival that decides the status of the selected route. */
export function getArrivalText(
  results: TripResults,
  t: TFunction,
  { formatPercent }: Formatter
): string {
  const route = getSelectedRoute(results);
  const emptyBreach = findFirstBreach(route, 0);
  if (emptyBreach) {
    const shortfall = formatPercent(-emptyBreach.arrivalPct, 1).text;
    return t('routeWarnings.outOfRange.shortfall', { shortfall });
  }
  const reserveBreach = findFirstBreach(route, results.request.reservePct);
  if (reserveBreach && reserveBreach.legIndex < route.legs.length - 1) {
    return t('savedTrips.dropsTo', { charge: formatPercent(reserveBreach.arrivalPct, 1).text });
  }
  const { arrivalPct } = summarizeRoute(route);
  return t('savedTrips.arrives', { charge: formatPercent(arrivalPct, 1).text });
}
