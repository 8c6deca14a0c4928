import { type RouteOption, summarizeRoute } from '@arrivolt/core';

import { getCompactFractionDigits } from '@/entities/route';
import type { Formatter } from '@/shared/format';

/** `duration` includes the time at charging stops. */
export function formatRouteTotals(
  route: RouteOption,
  { formatDistance, formatDuration }: Formatter
): { duration: string; distance: string } {
  return {
    duration: formatDuration(summarizeRoute(route).totalDurationS),
    distance: formatDistance(route.distanceM, getCompactFractionDigits(route.distanceM)).text,
  };
}
