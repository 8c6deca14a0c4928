import { windowed } from 'es-toolkit/array/windowed';
import { clamp } from 'es-toolkit/math/clamp';

import { type ChartPoint, type ChartScale, PLOT_BOTTOM } from './chartScale';

const LABEL_HALF_WIDTH = 24;
/** The space that the label needs above and below its baseline, clearance included. */
const LABEL_ASCENT = 11;
const LABEL_DESCENT = 5;
/** The baseline's offsets from the peak: above it, or else inside the terrain. */
const BASELINE_OFFSETS = [-5, 16, 32];

type ChartLine = readonly ChartPoint[];

function isLabelCrossed(label: ChartPoint, line: ChartLine): boolean {
  return windowed(line, 2).some(
    (ends) =>
      ends.some(({ x }) => x > label.x - LABEL_HALF_WIDTH) &&
      ends.some(({ x }) => x < label.x + LABEL_HALF_WIDTH) &&
      ends.some(({ y }) => y > label.y - LABEL_ASCENT) &&
      ends.some(({ y }) => y < label.y + LABEL_DESCENT)
  );
}

/** Returns the centre of the label's baseline, or null if `lines` leave no room near `peak`. */
export function findPeakLabelPosition(
  peak: ChartPoint,
  lines: readonly ChartLine[],
  { plotWidth }: ChartScale
): ChartPoint | null {
  const x = clamp(peak.x, LABEL_HALF_WIDTH, plotWidth - LABEL_HALF_WIDTH);
  const position = BASELINE_OFFSETS.map((offset) => ({ x, y: peak.y + offset })).find(
    (label) => label.y < PLOT_BOTTOM && !lines.some((line) => isLabelCrossed(label, line))
  );
  return position ?? null;
}
