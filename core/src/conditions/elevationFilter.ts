import { mean } from 'es-toolkit/math/mean';

import { getItem } from '../math/getItem';
import { findFractionalIndex, interpolateItems } from '../math/interpolation';

const SMOOTHING_RADIUS = 2;
const MIN_REVERSAL_M = 10;

/** Interpolates each null from its known neighbours. At least one value must be known. */
export function fillElevationGaps(elevationsM: readonly (number | null)[]): number[] {
  const knownElevationsM = elevationsM.filter((elevationM) => elevationM !== null);
  const knownIndexes = [...elevationsM.keys()].filter((index) => elevationsM[index] !== null);
  return elevationsM.map(
    (elevationM, index) =>
      elevationM ??
      interpolateItems(
        knownElevationsM,
        findFractionalIndex(knownIndexes, index),
        (knownM) => knownM
      )
  );
}

/** Applies a centred 5-sample mean. The window shrinks symmetrically, which fixes both ends. */
export function smoothElevations(elevationsM: readonly number[]): number[] {
  return elevationsM.map((_, index) => {
    const radius = Math.min(SMOOTHING_RADIUS, index, elevationsM.length - 1 - index);
    return mean(elevationsM.slice(index - radius, index + radius + 1));
  });
}

/** Finds the first change of `MIN_REVERSAL_M`: `direction` is 1 (up), -1 (down) or 0 (none). */
function findInitialDirection(elevationsM: readonly number[]): {
  direction: number;
  index: number;
} {
  let lowestM = Infinity;
  let highestM = -Infinity;
  for (const [index, elevationM] of elevationsM.entries()) {
    if (elevationM - lowestM >= MIN_REVERSAL_M) return { direction: 1, index };
    if (highestM - elevationM >= MIN_REVERSAL_M) return { direction: -1, index };
    lowestM = Math.min(lowestM, elevationM);
    highestM = Math.max(highestM, elevationM);
  }
  return { direction: 0, index: elevationsM.length };
}

/** Returns the peaks and troughs that have a change of at least 10 m on both sides. */
export function findTurningPointIndexes(elevationsM: readonly number[]): Set<number> {
  const turningPointIndexes = new Set<number>();
  let { direction, index: extremeIndex } = findInitialDirection(elevationsM);
  for (let index = extremeIndex + 1; index < elevationsM.length; index += 1) {
    const progressM =
      direction * (getItem(elevationsM, index) - getItem(elevationsM, extremeIndex));
    if (progressM > 0) {
      extremeIndex = index;
    } else if (progressM <= -MIN_REVERSAL_M) {
      turningPointIndexes.add(extremeIndex);
      extremeIndex = index;
      direction = -direction;
    }
  }
  return turningPointIndexes;
}
