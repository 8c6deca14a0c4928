import type { TFunction } from 'i18next';

import type { Formatter } from '@/shared/format';

/** `arrivalPct` must be negative. */
export function getShortfallText(
  arrivalPct: number,
  t: TFunction,
  { formatPercent }: Formatter
): string {
  return t('routeWarnings.outOfRange.shortfall', { shortfall: formatPercent(-arrivalPct, 1).text });
}
