import { z } from 'zod';

/** Both bounds are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}
