import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';
import type { TripResults } from '@/entities/trip';
import { useAreResultsOutdated } from '@/features/plan-trip';
import { ReplanBanner } from '@/widgets/route-warnings';

import { getDepartureMs, useHasDeparturePassed } from '../model/departure';

export function PastDepartureWarning({ results }: { results: TripResults }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const hasDeparturePassed = useHasDeparturePassed(results);
  // Outdated results already have a banner that offers a new plan.
  const isOutdated = useAreResultsOutdated();
  if (!hasDeparturePassed || isOutdated) return null;

  const departureMs = getDepartureMs(results);
  return (
    <ReplanBanner
      title={t('tripDetail.pastDeparture.title')}
      message={t('tripDetail.pastDeparture.message', {
        day: formatDay(departureMs),
        time: formatTime(departureMs),
      })}
    />
  );
}
