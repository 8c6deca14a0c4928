import type { Leg } from '@arrivolt/core';
import type { TFunction } from 'i18next';

import type { Formatter } from '@/shared/format';

/** Lower speeds can round to 0 in the displayed unit. */
const MIN_WIND_KMH = 1;

/** Describes the wind of a leg or a route summary. Returns null if it has no weather. */
export function getWindText(
  { windKmh, headwindKmh }: Pick<Leg, 'windKmh' | 'headwindKmh'>,
  t: TFunction,
  { formatSpeed }: Formatter
): string | null {
  if (windKmh === null || headwindKmh === null) return null;
  if (windKmh < MIN_WIND_KMH) return t('route.wind.calm');
  // A crosswind, or a round trip on which headwind and tailwind cancel out.
  if (Math.abs(headwindKmh) < MIN_WIND_KMH) {
    return t('route.wind.neutral', { speed: formatSpeed(windKmh).text });
  }
  const speed = formatSpeed(Math.abs(headwindKmh)).text;
  return t(headwindKmh > 0 ? 'route.wind.headwind' : 'route.wind.tailwind', { speed });
}
