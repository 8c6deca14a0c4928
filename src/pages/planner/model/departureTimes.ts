import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { endOfDay } from 'date-fns/endOfDay';

const FORECAST_DAY_COUNT = 7;

export interface DepartureHour {
  timeMs: number;
  isAvailable: boolean;
}

interface DepartureDay {
  startMs: number;
  hours: DepartureHour[];
}

/** Returns each day that has a full hour within the next 7 days, with all of that day's hours. */
export function listDepartureDays(nowMs: number): DepartureDay[] {
  const endMs = addDays(nowMs, FORECAST_DAY_COUNT).getTime();

  function listHours(day: Date): DepartureHour[] {
    return eachHourOfInterval({ start: day, end: endOfDay(day) }).map((hour) => {
      const timeMs = hour.getTime();
      return { timeMs, isAvailable: timeMs > nowMs && timeMs <= endMs };
    });
  }

  return eachDayOfInterval({ start: nowMs, end: endMs })
    .map((day) => ({ startMs: day.getTime(), hours: listHours(day) }))
    .filter((day) => day.hours.some((hour) => hour.isAvailable));
}
