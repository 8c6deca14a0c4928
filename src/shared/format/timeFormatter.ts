import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import { i18n } from '../i18n';

export interface TimeFormatter {
  formatDuration: (durationS: number) => string;
  formatTime: (timeMs: number) => string;
  /** Returns the form for the middle of a sentence: "today", "Monday" or "12 Sep". */
  formatDay: (timeMs: number) => string;
  /** Returns `formatDay` with a capital letter. */
  formatDayLabel: (timeMs: number) => string;
}

const DAYS_PER_WEEK = 7;

export function createTimeFormatter(locale: string): TimeFormatter {
  const t = i18n.getFixedT(locale);
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'long' });
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  function formatDuration(durationS: number): string {
    const minuteCount = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
    if (minuteCount < 60) return t('common.duration.minutes', { minutes: String(minuteCount) });
    return t('common.duration.hoursAndMinutes', {
      hours: String(Math.floor(minuteCount / 60)),
      minutes: String(minuteCount % 60).padStart(2, '0'),
    });
  }

  function formatDay(timeMs: number): string {
    const dayOffset = differenceInCalendarDays(timeMs, Date.now());
    if (dayOffset === -1) return t('common.day.yesterday');
    if (dayOffset === 0) return t('common.day.today');
    if (dayOffset === 1) return t('common.day.tomorrow');
    if (Math.abs(dayOffset) < DAYS_PER_WEEK) return weekdayFormat.format(timeMs);
    return (isThisYear(timeMs) ? dateFormat : fullDateFormat).format(timeMs);
  }

  return {
    formatDuration,
    formatTime: (timeMs) => timeFormat.format(timeMs),
    formatDay,
    formatDayLabel: (timeMs) => upperFirst(formatDay(timeMs)),
  };
}
