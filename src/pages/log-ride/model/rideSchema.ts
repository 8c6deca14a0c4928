import { createRangeSchema } from '@arrivolt/core';
import { z } from 'zod';

import { parseDecimal } from '@/shared/format';

export const CHARGE_RANGE_PCT = { min: 0, max: 100 } as const;

const TRAILING_PERCENT_SIGN = /[%％]\s*$/;

const chargeSchema = z
  .string()
  .transform((text) => parseDecimal(text.replace(TRAILING_PERCENT_SIGN, '')))
  .pipe(createRangeSchema(CHARGE_RANGE_PCT));

export const rideSchema = z
  .object({ legIndex: z.int(), startChargePct: chargeSchema, actualArrivalPct: chargeSchema })
  .refine((ride) => ride.actualArrivalPct <= ride.startChargePct, { path: ['actualArrivalPct'] });

export type RideInput = z.input<typeof rideSchema>;
export type Ride = z.output<typeof rideSchema>;
