import type { UnitSystem } from '@arrivolt/core';

import { createQuantityFormatter, type QuantityFormatter } from './quantityFormatter';
import { createTimeFormatter, type TimeFormatter } from './timeFormatter';

export type Formatter = QuantityFormatter & TimeFormatter;

interface FormatterOptions {
  /** A BCP 47 tag that starts with one of the app's languages. */
  locale: string;
  units: UnitSystem;
}

const formatterCache = new Map<string, Formatter>();

/** Caches its result, because each `Intl` constructor is a slow native call on Hermes. */
export function getFormatter({ locale, units }: FormatterOptions): Formatter {
  const cacheKey = `${locale} ${units}`;
  const formatter = formatterCache.get(cacheKey) ?? {
    ...createQuantityFormatter(locale, units),
    ...createTimeFormatter(locale),
  };
  formatterCache.set(cacheKey, formatter);
  return formatter;
}
