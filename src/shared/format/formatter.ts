import type { UnitSystem } from '@arrivolt/core';
import { memoize } from 'es-toolkit/function/memoize';

import { createQuantityFormatter, type QuantityFormatter } from './quantityFormatter';
import { createTimeFormatter, type TimeFormatter } from './timeFormatter';

export type Formatter = QuantityFormatter & TimeFormatter;

interface FormatterOptions {
  /** A BCP 47 tag that starts with one of the app's languages. */
  locale: string;
  units: UnitSystem;
}

function createFormatter({ locale, units }: FormatterOptions): Formatter {
  return { ...createQuantityFormatter(locale, units), ...createTimeFormatter(locale) };
}

/** Caches its result, because each `Intl` constructor is a slow native call on Hermes. */
export const getFormatter = memoize(createFormatter, {
  getCacheKey: ({ locale, units }) => `${locale} ${units}`,
});
