import {
  decodePolyline,
  encodePolyline,
  MAX_ROUTE_COUNT,
  type Route,
  type RouteLeg,
} from '@arrivolt/core';
import { range, sumBy } from 'es-toolkit/math';

/** The candidates for one pair of waypoints, the router's preferred one first. */
export type LegAlternatives = [RouteLeg, ...RouteLeg[]];

type Totals = Pick<Route, 'distanceM' | 'durationS'>;

export function getTotals(parts: Totals[]): Totals {
  return {
    distanceM: sumBy(parts, (part) => part.distanceM),
    durationS: sumBy(parts, (part) => part.durationS),
  };
}

/** Route k uses each leg's k-th alternative, or its first if it has no k-th, so no two are equal. */
export function assembleRoutes(alternativesByLeg: LegAlternatives[]): Route[] {
  const alternativeCounts = alternativesByLeg.map((alternatives) => alternatives.length);
  const routeCount = Math.min(Math.max(...alternativeCounts), MAX_ROUTE_COUNT);

  return range(routeCount).map((routeIndex) => {
    const legs = alternativesByLeg.map(
      (alternatives) => alternatives[routeIndex] ?? alternatives[0]
    );
    const polyline = encodePolyline(legs.flatMap((leg) => decodePolyline(leg.polyline)));
    return { polyline, ...getTotals(legs), legs };
  });
}
