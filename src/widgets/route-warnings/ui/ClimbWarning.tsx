import { findThresholdDistanceM, getBatteryCurve } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';
import { getSelectedRoute, type TripResults } from '@/entities/trip';
import { Banner } from '@/shared/ui';

/** `status` compares only arrivals, so regeneration after a pass can hide an empty battery. */
export function ClimbWarning({ results }: { results: TripResults }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const route = getSelectedRoute(results);
  if (route.status === 'unreachable') return null;
  const emptyAtM = findThresholdDistanceM(getBatteryCurve(route, results.request), 0);
  if (emptyAtM === null) return null;

  return (
    <Banner
      tone="danger"
      icon="terrain"
      title={t('routeWarnings.emptyOnClimb.title')}
      message={t('routeWarnings.emptyOnClimb.message', { distance: formatDistance(emptyAtM).text })}
    />
  );
}
