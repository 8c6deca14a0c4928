import type { ApiError, Waypoint } from '@arrivolt/core';
import type { TFunction } from 'i18next';

function getLegErrorMessage(
  { code, legIndex }: ApiError,
  waypoints: Waypoint[],
  t: TFunction
): string | null {
  if (legIndex === undefined) return null;
  const [from, to] = waypoints.slice(legIndex).map((waypoint) => waypoint.label);
  if (from === undefined || to === undefined) return null;

  switch (code) {
    case 'noRoute':
      return t('planning.error.noRoute', { from, to });
    case 'routeTooLong':
      return t('planning.error.routeTooLong', { from, to });
    case 'noRoadNearby':
      // `legIndex` is the first leg that failed, so on a later leg its start is known to be good.
      return legIndex === 0
        ? t('planning.error.noRoadNearEither', { from, to })
        : t('planning.error.noRoadNearStop', { stop: to });
    default:
      return null;
  }
}

function getServiceErrorMessage({ code }: ApiError, t: TFunction): string {
  switch (code) {
    case 'timeout':
    case 'upstreamTimeout':
      return t('planning.error.timeout');
    case 'networkError':
      return t('planning.error.networkError');
    case 'rateLimited':
      return t('planning.error.rateLimited');
    default:
      return t('planning.error.serviceError');
  }
}

export function getPlanErrorMessage(error: ApiError, waypoints: Waypoint[], t: TFunction): string {
  return getLegErrorMessage(error, waypoints, t) ?? getServiceErrorMessage(error, t);
}
