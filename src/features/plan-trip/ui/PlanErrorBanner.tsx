import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip } from '@/shared/ui';

import { getPlanErrorMessage } from '../model/planErrorMessage';
import { usePlanTrip } from '../model/usePlanTrip';

interface PlanErrorBannerProps {
  /** Defaults to `startPlanning`. */
  onRetry?: () => void;
  /** Further `Chip`s of the `surface` variant. */
  children?: ReactNode;
}

/** Renders nothing unless the last plan failed. */
export function PlanErrorBanner({ onRetry, children }: PlanErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { state, canPlan, startPlanning } = usePlanTrip();
  if (state.status !== 'error') return null;
  return (
    <Banner
      tone="danger"
      title={t('planning.error.title')}
      message={getPlanErrorMessage(state.error, state.request.waypoints, t)}
    >
      <Chip
        variant="surface"
        icon="refresh"
        label={t('common.retry')}
        isDisabled={!canPlan}
        onPress={onRetry ?? startPlanning}
      />
      {children}
    </Banner>
  );
}
