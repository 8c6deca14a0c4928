import type { ChartPoint } from './chartScale';

/** Returns the `d` attribute of the SVG path through `points`. */
export function createPathData(points: readonly ChartPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
