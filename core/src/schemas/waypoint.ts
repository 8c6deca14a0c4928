import { z } from 'zod';

import { chargerIdSchema, connectorsSchema } from './charger';
import { placeSchema } from './place';
import { createRangeSchema } from './range';

export const CHARGE_TARGET_RANGE_PCT = { min: 1, max: 100 } as const;

export const waypointSchema = placeSchema.extend({
  id: z.string().min(1).max(128),
  order: z.int().nonnegative(),
  kind: z.enum(['origin', 'stop', 'charge']),
  /** The charge that the rider leaves with, unless the arrival charge is higher. */
  chargeTargetPct: createRangeSchema(CHARGE_TARGET_RANGE_PCT).int().nullable().default(null),
  /** Set only when `kind` is `charge`, like `connectors`. */
  chargerId: chargerIdSchema.optional(),
  connectors: connectorsSchema.optional(),
});

export type Waypoint = z.infer<typeof waypointSchema>;
