import { z } from 'zod';

export const MAX_LABEL_LENGTH = 200;

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const placeSchema = coordinateSchema.extend({
  label: z.string().max(MAX_LABEL_LENGTH),
  secondaryLabel: z.string().max(MAX_LABEL_LENGTH).optional(),
});

export type Coordinate = z.infer<typeof coordinateSchema>;
export type Place = z.infer<typeof placeSchema>;
