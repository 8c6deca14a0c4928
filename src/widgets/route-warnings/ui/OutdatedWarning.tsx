import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAreResultsOutdated, usePlanTrip } from '@/features/plan-trip';
import { Banner, Chip } from '@/shared/ui';

export function OutdatedWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { state, canPlan, startPlanning } = usePlanTrip();
  if (!useAreResultsOutdated()) return null;
  // After a failure, the error banner has the explanation and Retry.
  const isIdle = state.status === 'idle';

  return (
    <Banner
      tone="primary"
      icon="history"
      title={t('routeWarnings.outdated.title')}
      message={isIdle ? t('routeWarnings.outdated.message') : undefined}
    >
      {isIdle && canPlan && (
        <Chip
          variant="surface"
          icon="refresh"
          label={t('routeWarnings.outdated.planAgain')}
          onPress={startPlanning}
        />
      )}
    </Banner>
  );
}
