import type { Coordinate } from '@arrivolt/core';
import { SphericalMercator } from '@mapbox/sphericalmercator';

export interface Point {
  x: number;
  y: number;
}

const EQUATOR_LENGTH_M = 40_075_016.686;
const WORLD_WIDTH_AT_ZOOM_0 = 256;

const mercator = new SphericalMercator();

/** Returns Web Mercator metres, with `y` increasing southwards as on a screen. */
export function projectCoordinate({ lat, lng }: Coordinate): Point {
  const [eastM, northM] = mercator.forward([lng, lat]);
  return { x: eastM, y: -northM };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  const [lng, lat] = mercator.inverse([x, -y]);
  return { lat, lng };
}

/** Returns screen points per Web Mercator metre. */
export function convertZoomToScale(zoom: number): number {
  return (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom) / EQUATOR_LENGTH_M;
}

export function convertScaleToZoom(scale: number): number {
  return Math.log2(scale / convertZoomToScale(0));
}
