import { vehicleSchema } from '@arrivolt/core';
import { z } from 'zod';

import catalogModels from './catalogModels.json';

const catalogModelSchema = z
  .object(vehicleSchema.shape)
  .pick({
    id: true,
    type: true,
    capacityKwh: true,
    consumptionWhKm: true,
    highwayConsumptionWhKm: true,
    topSpeedKmh: true,
    massKg: true,
    chargerPowerKw: true,
    connectors: true,
  })
  .extend({ maker: z.string(), model: z.string() });

export type CatalogModel = z.infer<typeof catalogModelSchema>;

/** Sorted by maker. Stored vehicles refer to each `id`, so an id must never change. */
export const CATALOG_MODELS = z.array(catalogModelSchema).parse(catalogModels);

export function findCatalogModel(id: string | null | undefined): CatalogModel | undefined {
  return CATALOG_MODELS.find((model) => model.id === id);
}

export function getCatalogModelName({ maker, model }: CatalogModel): string {
  return `${maker} ${model}`;
}
