import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAreResultsOutdated, usePlanTrip } from '@/features/plan-trip';
import { Banner, Chip } from '@/shared/ui';

export function OutdatedWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { canPlan, startPlanning } = usePlanTrip();
  if (!useAreResultsOutdated()) return null;

  return (
    <Banner
      tone="primary"
      icon="history"
      title={t('routeWarnings.outdated.title')}
      message={t('routeWarnings.outdated.message')}
    >
      {canPlan && (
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
