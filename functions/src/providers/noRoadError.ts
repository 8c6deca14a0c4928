import { ApiError } from '@arrivolt/core';

export function createNoRoadError(legIndex: number, endpoint: 'start' | 'end'): ApiError {
  const waypointIndex = endpoint === 'start' ? legIndex : legIndex + 1;
  const message = `waypoints[${waypointIndex}] has no road nearby`;
  return new ApiError('noRoadNearby', message, { legIndex, waypointIndex });
}
