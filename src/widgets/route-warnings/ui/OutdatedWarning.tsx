import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAreResultsOutdated } from '@/features/plan-trip';

import { ReplanBanner } from './ReplanBanner';

export function OutdatedWarning(): ReactElement | null {
  const { t } = useTranslation();
  if (!useAreResultsOutdated()) return null;
  return (
    <ReplanBanner
      title={t('routeWarnings.outdated.title')}
      message={t('routeWarnings.outdated.message')}
    />
  );
}
