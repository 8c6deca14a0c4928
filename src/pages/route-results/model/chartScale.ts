import { clamp } from 'es-toolkit/math/clamp';

export const CHART_HEIGHT = 116;
/** The y coordinates of 100 % and of 0 %. */
const PLOT_TOP = 10;
export const PLOT_BOTTOM = 98;

const PERCENT_AXIS_WIDTH = 38;
/** Keeps the markers at both ends of the route inside the plot. */
const PLOT_PADDING = 5;

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartScale {
  width: number;
  /** The width without the percent axis. */
  plotWidth: number;
  getX: (distanceM: number) => number;
  /** A negative `pct` lies on the 0 % line. */
  getY: (pct: number) => number;
  /** The inverse of `getX`, clamped to the route. */
  getDistanceM: (x: number) => number;
}

export function createChartScale(width: number, routeDistanceM: number): ChartScale {
  const plotWidth = width - PERCENT_AXIS_WIDTH;
  const routeWidth = plotWidth - 2 * PLOT_PADDING;
  return {
    width,
    plotWidth,
    // Two waypoints that snap to the same point of a road give a `routeDistanceM` of 0.
    getX: (distanceM) => PLOT_PADDING + (routeWidth * distanceM) / Math.max(routeDistanceM, 1),
    getY: (pct) => PLOT_BOTTOM - ((PLOT_BOTTOM - PLOT_TOP) * Math.max(pct, 0)) / 100,
    getDistanceM: (x) => clamp((x - PLOT_PADDING) / routeWidth, 0, 1) * routeDistanceM,
  };
}
