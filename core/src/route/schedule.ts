import { getLastItem } from '../math/getItem';
import type { RouteOption } from '../schemas/routeOption';

/** Both times are epoch milliseconds, and differ by the dwell. */
export interface ScheduleEntry {
  arrivalMs: number;
  departureMs: number;
}

/** Returns one entry for each of `route.waypoints`. */
export function getSchedule(route: RouteOption, departureMs: number): ScheduleEntry[] {
  const schedule = [{ arrivalMs: departureMs, departureMs }];
  for (const leg of route.legs) {
    const arrivalMs = getLastItem(schedule).departureMs + leg.durationS * 1000;
    schedule.push({ arrivalMs, departureMs: arrivalMs + leg.dwellS * 1000 });
  }
  return schedule;
}
