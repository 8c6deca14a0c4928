import { MAX_LABEL_LENGTH, type Place } from '@arrivolt/core';
import { z } from 'zod';

/** Countries that write "10 Downing Street" rather than "Via Roma 10". */
const NUMBER_FIRST_COUNTRY_CODES = ['AU', 'CA', 'FR', 'GB', 'IE', 'IN', 'LU', 'NZ', 'US', 'ZA'];

const propertiesSchema = z
  .object({
    name: z.string(),
    housenumber: z.string(),
    street: z.string(),
    city: z.string(),
    county: z.string(),
    state: z.string(),
    country: z.string(),
    countrycode: z.string(),
  })
  .partial();

export const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: propertiesSchema,
});

function formatStreetAddress({
  street,
  housenumber,
  countrycode = '',
}: z.infer<typeof propertiesSchema>): string | undefined {
  if (!street || !housenumber) return street;
  return NUMBER_FIRST_COUNTRY_CODES.includes(countrycode)
    ? `${housenumber} ${street}`
    : `${street} ${housenumber}`;
}

/** Returns null for a feature that has no text to show. */
export function convertToPlace({
  geometry,
  properties,
}: z.infer<typeof featureSchema>): Place | null {
  const { name, city, county, state, country } = properties;
  // A town has no `city`; its county distinguishes it from a namesake in the same state.
  const parts = [name, formatStreetAddress(properties), city ?? county, state, country];
  const [label, ...secondaryParts] = new Set(parts.filter(Boolean));
  if (!label) return null;

  const [lng, lat] = geometry.coordinates;
  return {
    label: label.slice(0, MAX_LABEL_LENGTH),
    secondaryLabel: secondaryParts.join(', ').slice(0, MAX_LABEL_LENGTH) || undefined,
    lat,
    lng,
  };
}
