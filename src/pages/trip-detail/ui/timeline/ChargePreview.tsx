import { applyChargeTarget, getDwellS } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { StatusBadge } from '@/entities/route';
import { getSelectedRoute } from '@/entities/trip';
import { Statistic } from '@/shared/ui';

import type { WaypointProps } from './WaypointHeader';

interface ChargePreviewProps extends WaypointProps {
  targetPct: number;
}

/** Shows the dwell and the route status for a target that is not applied yet. */
export function ChargePreview({ entry, results, targetPct }: ChargePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { request } = results;
  const route = applyChargeTarget(getSelectedRoute(results), entry.waypoint.id, targetPct, request);
  const dwellS = getDwellS(request.vehicle, entry.batteryPct, targetPct);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-control border border-border p-3">
      <Statistic label={t('tripDetail.charging.dwell')} value={formatDuration(dwellS)} />
      <StatusBadge status={route.status} />
    </View>
  );
}
