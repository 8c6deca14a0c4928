import type { Waypoint } from '@arrivolt/core';
import type { TFunction } from 'i18next';

/** Only a charger can have an empty `label`. */
export function getWaypointLabel({ label }: Pick<Waypoint, 'label'>, t: TFunction): string {
  return label === '' ? t('route.unnamedCharger') : label;
}

/** Returns the 1-based number of the stop at `waypointIndex`. Charging stops are not counted. */
export function getStopNumber(
  waypoints: readonly Pick<Waypoint, 'kind'>[],
  waypointIndex: number
): number {
  return waypoints.slice(0, waypointIndex + 1).filter(({ kind }) => kind === 'stop').length;
}
