import { DEFAULT_CHARGER_POWER_KW, DEFAULT_CONNECTORS, type Vehicle } from '@arrivolt/core';

import { type CatalogModel, findCatalogModel, getCatalogModelName } from '@/entities/vehicle';

import type { FigureName, NumberInput } from './numberInput';
import { canUseMotorways } from './speedRules';

export type VehicleFormValues = Record<FigureName, NumberInput> &
  Pick<Vehicle, 'type' | 'catalogModelId' | 'name' | 'motorwayAllowed' | 'connectors'>;

export const NEW_VEHICLE_VALUES: VehicleFormValues = {
  type: 'scooter',
  catalogModelId: null,
  name: '',
  capacityKwh: '',
  consumptionWhKm: '',
  highwayConsumptionWhKm: '',
  topSpeedKmh: '',
  massKg: '',
  motorwayAllowed: false,
  chargerPowerKw: DEFAULT_CHARGER_POWER_KW,
  connectors: DEFAULT_CONNECTORS,
};

export function createFormValues(vehicle: Vehicle): VehicleFormValues {
  const { id, isActive, updatedAt, deleted, ...fields } = vehicle;
  return { ...fields, highwayConsumptionWhKm: fields.highwayConsumptionWhKm ?? '' };
}

/** Replaces every value, except a name that the rider typed. */
export function applyCatalogModel(
  values: VehicleFormValues,
  catalogModel: CatalogModel
): VehicleFormValues {
  const { id, maker, model, ...fields } = catalogModel;
  const previousModel = findCatalogModel(values.catalogModelId);
  const prefilledName = previousModel && getCatalogModelName(previousModel);
  const hasTypedName = values.name.trim() !== '' && values.name !== prefilledName;
  return {
    ...fields,
    catalogModelId: id,
    name: hasTypedName ? values.name : getCatalogModelName(catalogModel),
    highwayConsumptionWhKm: fields.highwayConsumptionWhKm ?? '',
    motorwayAllowed: canUseMotorways(fields.topSpeedKmh),
  };
}
