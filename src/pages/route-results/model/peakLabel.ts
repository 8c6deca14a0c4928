import { clamp } from 'es-toolkit/math/clamp';

import { type ChartPoint, type ChartScale, PLOT_TOP } from './chartScale';

const LABEL_HALF_WIDTH = 24;
const LABEL_HEIGHT = 9;
const LABEL_GAP = 5;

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

/** A line that is steep enough crosses the label at any height. */
export function isLabelCrossed(label: ChartPoint, linePoints: readonly ChartPoint[]): boolean {
  return linePoints.some(
    ({ x, y }) =>
      Math.abs(x - label.x) < LABEL_HALF_WIDTH && y < label.y && y > label.y - LABEL_HEIGHT
  );
}
