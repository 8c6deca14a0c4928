import { connectorsSchema } from '@arrivolt/core';
import { z } from 'zod';

import region from './region.json';

const positionSchema = z.tuple([z.number(), z.number()]).transform(([lng, lat]) => ({ lat, lng }));
const pathSchema = z.array(positionSchema);

const placeSchema = z
  .object({
    name: z.string(),
    region: z.string(),
    elevationM: z.number(),
    /** 1 is the most prominent. */
    labelRank: z.int(),
    coordinates: positionSchema,
  })
  .transform(({ coordinates, ...place }) => ({ ...place, ...coordinates }));

const roadSchema = z.object({
  /** `from` and `to` are place names. */
  from: z.string(),
  to: z.string(),
  roadClass: z.enum(['motorway', 'primary', 'secondary']),
  speedKmh: z.number(),
  coordinates: pathSchema,
});

const chargerSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    connectors: connectorsSchema,
    coordinates: positionSchema,
  })
  .transform(({ coordinates, ...charger }) => ({ ...charger, ...coordinates }));

const areaSchema = z.object({
  name: z.string().optional(),
  coordinates: z.tuple([pathSchema]).transform(([outerRing]) => outerRing),
});

function parseFeatures<Feature>(kind: string, schema: z.ZodType<Feature>): Feature[] {
  return region.features
    .filter(({ properties }) => properties.kind === kind)
    .map(({ properties, geometry }) =>
      schema.parse({ ...properties, coordinates: geometry.coordinates })
    );
}

/**
 * A schematic Lake Garda region. Town positions are adapted from GeoNames (CC BY 4.0); the roads
 * and chargers are invented.
 */
export const demoRegion = {
  places: parseFeatures('place', placeSchema),
  roads: parseFeatures('road', roadSchema),
  chargers: parseFeatures('charger', chargerSchema),
  waters: parseFeatures('water', areaSchema),
  terrains: parseFeatures('terrain', areaSchema),
};

export type DemoPlace = z.infer<typeof placeSchema>;
export type DemoRoad = z.infer<typeof roadSchema>;
