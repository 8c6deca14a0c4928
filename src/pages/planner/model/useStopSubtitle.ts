import type { Waypoint } from '@arrivolt/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';

/** Returns the stop's charge target if it has one, else the second line of its address. */
export function useStopSubtitle({ chargeTargetPct, secondaryLabel }: Waypoint): string | undefined {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  if (chargeTargetPct === null) return secondaryLabel;
  return t('planner.stop.chargeTarget', { target: formatPercent(chargeTargetPct).text });
}
