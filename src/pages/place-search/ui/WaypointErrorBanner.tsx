import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WaypointError } from '@/entities/trip';
import { Banner } from '@/shared/ui';

export function WaypointErrorBanner({
  error,
}: {
  error: WaypointError | null;
}): ReactElement | null {
  const { t } = useTranslation();
  return error && <Banner tone="warning" title={t(`planning.waypointError.${error}`)} />;
}
