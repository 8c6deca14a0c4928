import { z } from 'zod';

import { placeSchema } from './place';

export const CONNECTORS = ['household', 'type1', 'type2', 'type3a', 'ccs'] as const;

export const connectorsSchema = z.array(z.enum(CONNECTORS)).max(CONNECTORS.length);

export const chargerIdSchema = z.string().min(1).max(64);

/** `label` is empty for an unnamed station, and `connectors` is empty when they are unknown. */
export const chargerSchema = placeSchema.omit({ secondaryLabel: true }).extend({
  id: chargerIdSchema,
  connectors: connectorsSchema,
});

export type Connector = (typeof CONNECTORS)[number];
export type Charger = z.infer<typeof chargerSchema>;
