import { z } from 'zod';

import { timestampSchema } from './record';
import { reservePctSchema } from './tripPlan';

export const LANGUAGES = ['en', 'it', 'de', 'fr', 'es', 'zh-Hans'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export const PREFERENCES_ID = 'default';
export const DEFAULT_RESERVE_PCT = 15;

export const preferencesSchema = z.object({
  id: z.literal(PREFERENCES_ID),
  language: z.enum(LANGUAGES),
  units: z.enum(UNIT_SYSTEMS),
  defaultReservePct: reservePctSchema,
  defaultAvoidMotorways: z.boolean(),
  updatedAt: timestampSchema,
});

export type Language = (typeof LANGUAGES)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type Preferences = z.infer<typeof preferencesSchema>;
