import { getSchedule, type Leg, type ScheduleEntry, type Waypoint } from '@arrivolt/core';
import { zip } from 'es-toolkit/array/zip';

import { getStopNumber } from '@/entities/route';
import { getSelectedRoute, type TripResults } from '@/entities/trip';

import { getDepartureMs } from './departure';

export interface TimelineEntry extends ScheduleEntry {
  waypoint: Waypoint;
  stopNumber: number;
  /** The start charge at the origin, and the arrival charge elsewhere. Negative past empty. */
  batteryPct: number;
  /** Null at the destination. */
  nextLeg: Leg | null;
}

/** Returns one entry for each waypoint of the selected route. */
export function createTimeline(results: TripResults): TimelineEntry[] {
  const route = getSelectedRoute(results);
  const schedule = getSchedule(route, getDepartureMs(results));
  return zip(route.waypoints, schedule).map(([waypoint, scheduleEntry], index) => ({
    ...scheduleEntry,
    waypoint,
    stopNumber: getStopNumber(route.waypoints, index),
    batteryPct: route.legs[index - 1]?.arrivalPct ?? results.request.startChargePct,
    nextLeg: route.legs[index] ?? null,
  }));
}
