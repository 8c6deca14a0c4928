import type { ProfilePoint } from '@arrivolt/core';

import { type ChartPoint, type ChartScale, PLOT_BOTTOM } from './chartScale';
import { createPathData } from './pathData';

/** The band of the percent axis that the terrain's surface can occupy. */
const TERRAIN_BASE_PCT = 8;
const TERRAIN_HEIGHT_PCT = 68;
/** Keeps a small hill from looking like a pass. */
const MIN_ELEVATION_SPAN_M = 250;

interface ElevationArea {
  pathData: string;
  peak: ChartPoint & Pick<ProfilePoint, 'elevationM'>;
}

export function getElevationArea(
  profile: readonly ProfilePoint[],
  { getX, getY }: ChartScale
): ElevationArea {
  const peak = profile.reduce((highest, point) =>
    point.elevationM > highest.elevationM ? point : highest
  );
  const lowestM = Math.min(...profile.map((point) => point.elevationM));
  const spanM = Math.max(peak.elevationM - lowestM, MIN_ELEVATION_SPAN_M);
  const endM = Math.max(...profile.map((point) => point.distanceM));

  function projectPoint({ distanceM, elevationM }: ProfilePoint): ChartPoint {
    const heightPct = TERRAIN_BASE_PCT + (TERRAIN_HEIGHT_PCT * (elevationM - lowestM)) / spanM;
    return { x: getX(distanceM), y: getY(heightPct) };
  }

  return {
    pathData: createPathData([
      { x: getX(0), y: PLOT_BOTTOM },
      ...profile.map(projectPoint),
      { x: getX(endM), y: PLOT_BOTTOM },
    ]),
    peak: { ...projectPoint(peak), elevationM: peak.elevationM },
  };
}
