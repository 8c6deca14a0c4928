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

import { getChargingFixes } from '../model/chargingFixes';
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
  const chargingFixes = canPlan && !isOutdated ? getChargingFixes(route, results.request) : [];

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
      {chargingFixes.map((fix) => (
        <Chip
          key={fix}
          variant="surface"
          icon={fix === 'retry' ? 'refresh' : undefined}
          label={t(fix === 'retry' ? 'common.retry' : `routeWarnings.fixes.${fix}`)}
          onPress={() => applyChargingFix(fix)}
        />
      ))}
    </>
  );
}
