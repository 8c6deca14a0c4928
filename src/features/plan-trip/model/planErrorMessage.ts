import type { ApiError, Waypoint } from '@arrivolt/core';
import type { TFunction } from 'i18next';

export function getPlanErrorMessage(
  { code, legIndex = 0, waypointIndex = 0 }: ApiError,
  waypoints: Waypoint[],
  t: TFunction
): string {
  const labels = waypoints.map((waypoint) => waypoint.label);
  const [from = '', to = ''] = labels.slice(legIndex);

  switch (code) {
    case 'noRoute':
    case 'routeTooLong':
      return t(`planning.error.${code}`, { from, to });
    case 'noRoadNearby':
      return t('planning.error.noRoadNearby', { place: labels[waypointIndex] ?? '' });
    case 'timeout':
    case 'upstreamTimeout':
      return t('planning.error.timeout');
    case 'networkError':
    case 'rateLimited':
      return t(`planning.error.${code}`);
    default:
      return t('planning.error.serviceError');
  }
}
