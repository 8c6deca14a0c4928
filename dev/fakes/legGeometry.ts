import {
  type Coordinate,
  ELEVATION_INTERVAL_M,
  encodePolyline,
  getDistanceM,
  type RouteLeg,
  type RouteSection,
} from '@arrivolt/core';
import { sumBy } from 'es-toolkit/math';

import { getConsecutivePairs } from '../../functions/src/providers/consecutivePairs';
import { getTotals } from '../../functions/src/providers/routeAssembly';

const KMH_PER_M_PER_S = 3.6;

/** A part of a leg with one speed limit, in the direction of travel. */
export interface Segment {
  coordinates: Coordinate[];
  speedKmh: number;
  startElevationM: number;
  endElevationM: number;
}

function getLengthM(coordinates: Coordinate[]): number {
  return Math.round(sumBy(getConsecutivePairs(coordinates), (pair) => getDistanceM(...pair)));
}

export function convertToSection(
  { coordinates, speedKmh }: Pick<Segment, 'coordinates' | 'speedKmh'>,
  topSpeedKmh: number
): RouteSection {
  const distanceM = getLengthM(coordinates);
  const durationS = Math.ceil((distanceM * KMH_PER_M_PER_S) / Math.min(speedKmh, topSpeedKmh));
  return { distanceM, durationS, isFerry: false };
}

/** Cosine easing keeps the elevation profile free of corners at the places. */
function interpolateElevationM(segment: Segment, fraction: number): number {
  const { startElevationM, endElevationM } = segment;
  const easedFraction = (1 - Math.cos(Math.PI * fraction)) / 2;
  return Math.round(startElevationM + (endElevationM - startElevationM) * easedFraction);
}

function sampleElevationsM(segments: Segment[]): (number | null)[] {
  const elevationsM: number[] = [];
  let offsetM = 0;
  for (const segment of segments) {
    const lengthM = getLengthM(segment.coordinates);
    while (offsetM < lengthM) {
      elevationsM.push(interpolateElevationM(segment, offsetM / lengthM));
      offsetM += ELEVATION_INTERVAL_M;
    }
    offsetM -= lengthM;
  }
  return [...elevationsM, segments.at(-1)?.endElevationM ?? null];
}

export function createLeg(segments: Segment[], topSpeedKmh: number): RouteLeg {
  const sections = segments
    .map((segment) => convertToSection(segment, topSpeedKmh))
    .filter((section) => section.distanceM > 0);

  return {
    polyline: encodePolyline(segments.flatMap((segment) => segment.coordinates)),
    ...getTotals(sections),
    elevationsM: sampleElevationsM(segments),
    sections,
  };
}
