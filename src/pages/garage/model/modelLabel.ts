import type { Vehicle } from '@arrivolt/core';
import type { TFunction } from 'i18next';

import { findCatalogModel, getCatalogModelName } from '@/entities/vehicle';

/** Returns the line under a vehicle's name, which is its type if the name is already the model's. */
export function getModelLabel(vehicle: Vehicle, t: TFunction): string {
  const model = findCatalogModel(vehicle.catalogModelId);
  if (!model) return t(`garage.customModel.${vehicle.type}`);
  const modelName = getCatalogModelName(model);
  return modelName === vehicle.name ? t(`vehicle.types.${vehicle.type}`) : modelName;
}
