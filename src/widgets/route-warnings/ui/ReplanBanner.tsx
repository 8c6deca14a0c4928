import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanTrip } from '@/features/plan-trip';
import { Banner, Chip } from '@/shared/ui';

interface ReplanBannerProps {
  title: string;
  message: string;
}

export function ReplanBanner({ title, message }: ReplanBannerProps): ReactElement {
  const { t } = useTranslation();
  const { state, canPlan, startPlanning } = usePlanTrip();
  // After a failure, the error banner has the explanation and Retry.
  const isIdle = state.status === 'idle';

  return (
    <Banner tone="primary" icon="history" title={title} message={isIdle ? message : undefined}>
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
