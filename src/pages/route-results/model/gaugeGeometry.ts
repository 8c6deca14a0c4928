import type { ChartPoint } from './chartScale';

export const GAUGE_WIDTH = 92;
export const GAUGE_HEIGHT = 80;
export const GAUGE_RADIUS = 40;

const CENTER = GAUGE_WIDTH / 2;
/** Clockwise from the positive x axis, so that the arc is open at the bottom. */
const START_ANGLE_DEG = 135;
const SWEEP_DEG_PER_PCT = 2.7;

export function getGaugePoint(pct: number, radius = GAUGE_RADIUS): ChartPoint {
  const angleRad = ((START_ANGLE_DEG + SWEEP_DEG_PER_PCT * pct) * Math.PI) / 180;
  return { x: CENTER + radius * Math.cos(angleRad), y: CENTER + radius * Math.sin(angleRad) };
}

/** Returns the `d` attribute of the SVG arc from 0 % to `pct`. */
export function createGaugeArcData(pct: number): string {
  const start = getGaugePoint(0);
  // SVG omits an arc of zero length, and with it the round cap that marks an empty battery.
  const end = getGaugePoint(Math.max(pct, 0.1));
  const largeArcFlag = SWEEP_DEG_PER_PCT * pct > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${GAUGE_RADIUS} ${GAUGE_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
