import { type CurvePoint, interpolateCurve } from '@arrivolt/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';

/** Returns the text that a screen reader announces for the chart. */
export function useChartSummary(curve: readonly CurvePoint[], distanceM: number): string {
  const { t } = useTranslation();
  const { formatDistance, formatElevation, formatPercent } = useFormatter();

  function formatCharge(batteryPct: number): string {
    return formatPercent(Math.max(batteryPct, 0), 1).text;
  }

  return t('results.chart.summary', {
    distance: formatDistance(distanceM).text,
    start: formatCharge(interpolateCurve(curve, 0).batteryPct),
    end: formatCharge(interpolateCurve(curve, distanceM).batteryPct),
    lowest: formatCharge(Math.min(...curve.map((point) => point.batteryPct))),
    peak: formatElevation(Math.max(...curve.map((point) => point.elevationM))).text,
  });
}
