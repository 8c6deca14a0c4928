import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';
import { useDraftField } from '@/entities/trip';

export function useDepartureLabel(): string {
  const { t } = useTranslation();
  const { formatDayLabel, formatTime } = useFormatter();
  const departureAt = useDraftField('departureAt');
  if (departureAt === null) return t('planner.departure.now');

  const timeMs = Date.parse(departureAt);
  return t('planner.departure.dayAndTime', {
    day: formatDayLabel(timeMs),
    time: formatTime(timeMs),
  });
}
