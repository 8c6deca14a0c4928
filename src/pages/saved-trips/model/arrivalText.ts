import { findFirstBreach, summarizeRoute } from '@arrivolt/core';
import type { TFunction } from 'i18next';

import { getShortfallText } from '@/entities/route';
import { getSelectedRoute, type TripResults } from '@/entities/trip';
import type { Formatter } from '@/shared/format';

/** Describes the arrival that decides the status of the selected route. */
export function getArrivalText(results: TripResults, t: TFunction, formatter: Formatter): string {
  const { formatPercent } = formatter;
  const route = getSelectedRoute(results);
  const emptyBreach = findFirstBreach(route, 0);
  if (emptyBreach) return getShortfallText(emptyBreach.arrivalPct, t, formatter);
  const reserveBreach = findFirstBreach(route, results.request.reservePct);
  if (reserveBreach && reserveBreach.legIndex < route.legs.length - 1) {
    return t('savedTrips.dropsTo', { charge: formatPercent(reserveBreach.arrivalPct, 1).text });
  }
  const { arrivalPct } = summarizeRoute(route);
  return t('savedTrips.arrives', { charge: formatPercent(arrivalPct, 1).text });
}
