import { VEHICLE_TYPES } from '@arrivolt/core';
import { groupBy } from 'es-toolkit/array/groupBy';

import { CATALOG_MODELS, type CatalogModel, getCatalogModelName } from '@/entities/vehicle';

export const TYPE_FILTERS = ['all', ...VEHICLE_TYPES] as const;

export type TypeFilter = (typeof TYPE_FILTERS)[number];

export interface MakerGroup {
  maker: string;
  models: CatalogModel[];
}

/** Keeps only letters and digits. NFKD separates accents and converts full-width characters. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the models whose name contains every word of `query`, in any order. */
export function searchCatalog(query: string, typeFilter: TypeFilter): MakerGroup[] {
  const terms = query.split(/\s+/).map(normalizeText);
  const matches = CATALOG_MODELS.filter((model) => {
    const name = normalizeText(getCatalogModelName(model));
    const hasType = typeFilter === 'all' || model.type === typeFilter;
    return hasType && terms.every((term) => name.includes(term));
  });
  const modelsByMaker = groupBy(matches, (model) => model.maker);
  return Object.entries(modelsByMaker).map(([maker, models]) => ({ maker, models }));
}
