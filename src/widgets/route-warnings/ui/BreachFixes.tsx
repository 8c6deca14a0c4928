import { findMinimumStartChargePct, selectBestRouteIndex } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';
import {
  getSelectedRoute,
  selectRoute,
  setStartChargePct,
  type TripResults,
} from '@/entities/trip';
import { useAreResultsOutdated, usePlanTrip } from '@/features/plan-trip';
import { Chip } from '@/shared/ui';

import { findChargingFix } from '../model/chargingFailure';
import { useChargingFix } from '../model/useChargingFix';

export function BreachFixes({ results }: { results: TripResults }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { canPlan } = usePlanTrip();
  const isOutdated = useAreResultsOutdated();
  const applyChargingFix = useChargingFix();

  const route = getSelectedRoute(results);
  const startChargePct = findMinimumStartChargePct(route, results.request);
  // The `chargingStatus` of outdated results describes another trip or vehicle.
  const chargingFix = canPlan && !isOutdated ? findChargingFix(route) : null;

  return (
    <>
      {startChargePct !== null && (
        <Chip
          variant="surface"
          label={t('routeWarnings.fixes.raiseStartCharge', {
            charge: formatPercent(startChargePct).text,
          })}
          onPress={() => setStartChargePct(startChargePct)}
        />
      )}
      {results.routes.some(({ status }) => status === 'ok') && (
        <Chip
          variant="surface"
          label={t('routeWarnings.fixes.selectRoute')}
          onPress={() => selectRoute(selectBestRouteIndex(results.routes))}
        />
      )}
      {chargingFix !== null && (
        <Chip
          variant="surface"
          icon={chargingFix === 'retry' ? 'refresh' : undefined}
          label={t(chargingFix === 'retry' ? 'common.retry' : `routeWarnings.fixes.${chargingFix}`)}
          onPress={() => applyChargingFix(chargingFix)}
        />
      )}
    </>
  );
}
