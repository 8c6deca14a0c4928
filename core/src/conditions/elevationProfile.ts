import { getItem } from '../math/getItem';
import { interpolateItems } from '../math/interpolation';
import { fillElevationGaps, findTurningPointIndexes, smoothElevations } from './elevationFilter';

/** `climbM` and `descentM` are totals from the start of the leg. */
export interface ElevationPoint {
  elevationM: number;
  climbM: number;
  descentM: number;
}

/** Returns one filtered point for each sample. `climbM − descentM` is always the net change. */
export function createElevationProfile(samplesM: readonly (number | null)[]): ElevationPoint[] {
  const elevationsM = smoothElevations(fillElevationGaps(samplesM));
  const turningPointIndexes = findTurningPointIndexes(elevationsM);
  let turningPoint = { elevationM: getItem(elevationsM, 0), climbM: 0, descentM: 0 };

  return elevationsM.map((elevationM, index) => {
    const changeM = elevationM - turningPoint.elevationM;
    const point = {
      elevationM,
      climbM: turningPoint.climbM + Math.max(0, changeM),
      descentM: turningPoint.descentM + Math.max(0, -changeM),
    };
    if (turningPointIndexes.has(index)) turningPoint = point;
    return point;
  });
}

/** Returns the point at `fraction`, from 0 to 1, of the leg's distance. */
export function interpolateElevation(
  profile: readonly ElevationPoint[],
  fraction: number
): ElevationPoint {
  const index = fraction * (profile.length - 1);
  return {
    elevationM: interpolateItems(profile, index, (point) => point.elevationM),
    climbM: interpolateItems(profile, index, (point) => point.climbM),
    descentM: interpolateItems(profile, index, (point) => point.descentM),
  };
}
