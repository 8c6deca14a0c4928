import { z } from 'zod';

import { coordinateSchema, type Place, placeSchema } from '../schemas/place';
import { LANGUAGES } from '../schemas/preferences';
import type { RequestOptions } from './requestOptions';

export const MAX_QUERY_LENGTH = 200;

const languageSchema = z.enum(LANGUAGES).default('en');

export const geocodeRequestSchema = z.object({
  query: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
  language: languageSchema,
  locationBias: coordinateSchema.nullish(),
});

export const geocodeResponseSchema = z.array(placeSchema);

export const reverseGeocodeRequestSchema = coordinateSchema.extend({ language: languageSchema });

export const reverseGeocodeResponseSchema = placeSchema.nullable();

export type GeocodeRequest = z.infer<typeof geocodeRequestSchema>;
export type ReverseGeocodeRequest = z.infer<typeof reverseGeocodeRequestSchema>;

export interface GeocodingApi {
  searchPlaces: (request: GeocodeRequest, options?: RequestOptions) => Promise<Place[]>;
  fetchNearestPlace: (
    request: ReverseGeocodeRequest,
    options?: RequestOptions
  ) => Promise<Place | null>;
}
