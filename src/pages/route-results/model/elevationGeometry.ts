import type { ProfilePoint } from '@arrivolt/core';
import { clamp } from 'es-toolkit/math';

import { type ChartPoint, type ChartScale, PLOT_BOTTOM, PLOT_TOP } from './chartScale';
import { createPathData } from './pathData';

/** The band of the percent axis that the terrain's surface can occupy. */
const TERRAIN_BASE_PCT = 8;
const TERRAIN_HEIGHT_PCT = 68;
/** Keeps a small hill from looking like a pass. */
const MIN_ELEVATION_SPAN_M = 250;

const LABEL_HALF_WIDTH = 24;
const LABEL_HEIGHT = 9;
const LABEL_GAP = 5;

interface ElevationArea {
  pathData: string;
  peak: ChartPoint & Pick<ProfilePoint, 'distanceM' | 'elevationM'>;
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
    peak: { ...projectPoint(peak), distanceM: peak.distanceM, elevationM: peak.elevationM },
  };
}

/** Returns the centre of the label's baseline: above `peak`, and clear of each y in `lineYs`. */
export function getPeakLabelPosition(
  peak: ChartPoint,
  lineYs: readonly number[],
  { plotWidth }: ChartScale
): ChartPoint {
  let y = peak.y - LABEL_GAP;
  for (const lineY of [...lineYs].sort((first, second) => second - first)) {
    const crossesLabel = lineY < y + LABEL_GAP && lineY > y - LABEL_HEIGHT - LABEL_GAP;
    if (crossesLabel) y = lineY - LABEL_GAP;
  }
  return {
    x: clamp(peak.x, LABEL_HALF_WIDTH, plotWidth - LABEL_HALF_WIDTH),
    y: Math.max(y, PLOT_TOP),
  };
}
