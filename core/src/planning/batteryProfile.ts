import { range } from 'es-toolkit/math/range';

import { ELEVATION_INTERVAL_M } from '../api/planning';
import { getItem, getLastItem } from '../math/getItem';
import { getPrefixSums } from '../math/prefixSums';
import type { ProfilePoint } from '../schemas/routeOption';
import type { LegModel } from './legModel';

const MAX_PROFILE_POINT_COUNT = 300;

/** Samples both ends of every leg, and shares the remaining points among the legs by distance. */
export function createBatteryProfile(legs: readonly LegModel[]): ProfilePoint[] {
  const legStartsM = getPrefixSums(legs.map((leg) => leg.distanceM));
  const maxInnerPointCount = MAX_PROFILE_POINT_COUNT - 2 * legs.length;
  const spacingM = Math.max(getLastItem(legStartsM) / maxInnerPointCount, ELEVATION_INTERVAL_M);

  return legs.flatMap((leg, legIndex) => {
    const pointCount = 2 + Math.floor(leg.distanceM / spacingM);
    return range(pointCount).map((pointIndex) => {
      const legDistanceM = leg.distanceM * (pointIndex / (pointCount - 1));
      const { elevationM, energyWh } = leg.estimateUpTo(legDistanceM);
      const distanceM = getItem(legStartsM, legIndex) + legDistanceM;
      return { legIndex, distanceM, elevationM, energyWh };
    });
  });
}
