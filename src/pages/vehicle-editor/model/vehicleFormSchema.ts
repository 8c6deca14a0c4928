import { type UnitSystem, vehicleSchema } from '@arrivolt/core';
import { z } from 'zod';

import { type FigureName, parseNumberInput } from './numberInput';
import { canUseMotorways, hasHighwayConsumption } from './speedRules';
import type { VehicleFormValues } from './vehicleFormValues';

const vehicleFieldsSchema = z
  .object(vehicleSchema.shape)
  .omit({ id: true, isActive: true, updatedAt: true, deleted: true });

export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;

function convertToMetric(values: VehicleFormValues, units: UnitSystem): unknown {
  function parseFigure(name: FigureName): number | null {
    return parseNumberInput(name, values[name], units);
  }

  const topSpeedKmh = parseFigure('topSpeedKmh');
  return {
    ...values,
    capacityKwh: parseFigure('capacityKwh'),
    consumptionWhKm: parseFigure('consumptionWhKm'),
    topSpeedKmh,
    massKg: parseFigure('massKg'),
    motorwayAllowed: values.motorwayAllowed && canUseMotorways(topSpeedKmh),
    // The field is hidden for a slow vehicle, so its text must not block saving.
    highwayConsumptionWhKm: hasHighwayConsumption(topSpeedKmh)
      ? parseFigure('highwayConsumptionWhKm')
      : null,
    chargerPowerKw: parseFigure('chargerPowerKw'),
  };
}

export function createVehicleFormSchema(
  units: UnitSystem
): z.ZodType<VehicleFields, VehicleFormValues> {
  return z.preprocess(
    (values: VehicleFormValues) => convertToMetric(values, units),
    vehicleFieldsSchema
  );
}
