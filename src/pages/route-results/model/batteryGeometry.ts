import {
  type CurvePoint,
  getBatterySegments,
  getBatteryStatus,
  getDeparturePct,
  interpolateCurve,
  type Leg,
  type RouteStatus,
} from '@arrivolt/core';

import type { ChartPoint, ChartScale } from './chartScale';
import { createPathData } from './pathData';

interface BatteryLine {
  status: RouteStatus;
  pathData: string;
}

export interface StopMarker {
  waypointId: string;
  status: RouteStatus;
  x: number;
  arrivalY: number;
  /** Null unless the stop is on the way and adds charge. */
  departureY: number | null;
}

export function projectCurve(
  curve: readonly CurvePoint[],
  { getX, getY }: ChartScale
): ChartPoint[] {
  return curve.map(({ distanceM, batteryPct }) => ({ x: getX(distanceM), y: getY(batteryPct) }));
}

/** Splits `curve` where it crosses `reservePct` or 0 %. */
export function getBatteryLines(
  curve: readonly CurvePoint[],
  reservePct: number,
  scale: ChartScale
): BatteryLine[] {
  return getBatterySegments(curve, reservePct).map(({ status, startM, endM }) => {
    const points = [
      interpolateCurve(curve, startM),
      ...curve.filter(({ distanceM }) => distanceM >= startM && distanceM < endM),
      interpolateCurve(curve, endM),
    ];
    return { status, pathData: createPathData(projectCurve(points, scale)) };
  });
}

/** Returns a marker for the end of each leg. */
export function getStopMarkers(
  legs: readonly Leg[],
  reservePct: number,
  { getX, getY }: ChartScale
): StopMarker[] {
  let distanceM = 0;
  return legs.map((leg, legIndex) => {
    distanceM += leg.distanceM;
    const isChargingStop = leg.dwellS > 0 && legIndex < legs.length - 1;
    return {
      waypointId: leg.toId,
      status: getBatteryStatus(leg.arrivalPct, reservePct),
      x: getX(distanceM),
      arrivalY: getY(leg.arrivalPct),
      departureY: isChargingStop ? getY(getDeparturePct(leg)) : null,
    };
  });
}
