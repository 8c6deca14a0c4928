import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';

import type { Formatter } from '@/shared/format';

/** Adds the day unless `timeMs` is today. */
export function formatClockTime(timeMs: number, t: TFunction, formatter: Formatter): string {
  const time = formatter.formatTime(timeMs);
  if (isToday(timeMs)) return time;
  return t('tripDetail.dayAndTime', { day: formatter.formatDay(timeMs), time });
}
