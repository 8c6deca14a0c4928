import { getItem, getLastItem } from '../math/getItem';
import { getFraction, interpolate } from '../math/interpolation';
import type { RouteStatus } from '../schemas/routeOption';
import { type CurvePoint, interpolateCurve } from './batteryCurve';
import { getBatteryStatus } from './routeStatus';

export interface BatterySegment {
  status: RouteStatus;
  startM: number;
  endM: number;
}

/** Returns each distance at which the curve falls below `thresholdPct` or returns to it. */
function findCrossingDistancesM(curve: readonly CurvePoint[], thresholdPct: number): number[] {
  const distancesM: number[] = [];
  let previous = getItem(curve, 0);
  for (const point of curve) {
    const wasBelow = previous.batteryPct < thresholdPct;
    const isBelow = point.batteryPct < thresholdPct;
    if (wasBelow !== isBelow) {
      const fraction = getFraction(previous.batteryPct, point.batteryPct, thresholdPct);
      distancesM.push(interpolate(previous.distanceM, point.distanceM, fraction));
    }
    previous = point;
  }
  return distancesM;
}

/** Returns the distance at which the curve first falls below `thresholdPct`, or null. */
export function findThresholdDistanceM(
  curve: readonly CurvePoint[],
  thresholdPct: number
): number | null {
  if (getItem(curve, 0).batteryPct < thresholdPct) return 0;
  return findCrossingDistancesM(curve, thresholdPct)[0] ?? null;
}

/** Splits the curve into consecutive segments, each with a different status from the last. */
export function getBatterySegments(
  curve: readonly CurvePoint[],
  reservePct: number
): BatterySegment[] {
  const boundariesM = [
    ...findCrossingDistancesM(curve, reservePct),
    ...findCrossingDistancesM(curve, 0),
    getLastItem(curve).distanceM,
  ].sort((first, second) => first - second);

  const segments: BatterySegment[] = [];
  for (const endM of boundariesM) {
    const previous = segments.at(-1);
    const startM = previous?.endM ?? 0;
    if (endM === startM) continue;
    const { batteryPct } = interpolateCurve(curve, (startM + endM) / 2);
    const status = getBatteryStatus(batteryPct, reservePct);
    if (previous?.status === status) previous.endM = endM;
    else segments.push({ status, startM, endM });
  }
  return segments;
}
