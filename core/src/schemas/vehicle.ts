import { z } from 'zod';

import { type Connector, connectorsSchema } from './charger';
import { createRangeSchema } from './range';
import { recordIdSchema, timestampSchema } from './record';

export const VEHICLE_TYPES = ['scooter', 'motorcycle'] as const;

export const VEHICLE_RANGES = {
  capacityKwh: { min: 0.3, max: 30 },
  consumptionWhKm: { min: 10, max: 300 },
  // The maximum is the suggested figure, 1.4 × consumptionWhKm, for the highest consumptionWhKm.
  highwayConsumptionWhKm: { min: 10, max: 420 },
  topSpeedKmh: { min: 20, max: 250 },
  massKg: { min: 50, max: 600 },
  chargerPowerKw: { min: 0.1, max: 25 },
} as const;

export const MAX_VEHICLE_NAME_LENGTH = 40;
export const MIN_MOTORWAY_SPEED_KMH = 90;
export const DEFAULT_CHARGER_POWER_KW = 3;
export const DEFAULT_CONNECTORS: Connector[] = ['household', 'type1', 'type2', 'type3a'];

export const vehicleSchema = z
  .object({
    id: recordIdSchema,
    type: z.enum(VEHICLE_TYPES),
    catalogModelId: recordIdSchema.nullable(),
    name: z.string().trim().min(1).max(MAX_VEHICLE_NAME_LENGTH),
    capacityKwh: createRangeSchema(VEHICLE_RANGES.capacityKwh),
    consumptionWhKm: createRangeSchema(VEHICLE_RANGES.consumptionWhKm),
    /** Consumption at 110 km/h. */
    highwayConsumptionWhKm: createRangeSchema(VEHICLE_RANGES.highwayConsumptionWhKm)
      .nullable()
      .default(null),
    topSpeedKmh: createRangeSchema(VEHICLE_RANGES.topSpeedKmh),
    /** Total moving mass: vehicle, rider and load. */
    massKg: createRangeSchema(VEHICLE_RANGES.massKg),
    motorwayAllowed: z.boolean(),
    chargerPowerKw: createRangeSchema(VEHICLE_RANGES.chargerPowerKw).default(
      DEFAULT_CHARGER_POWER_KW
    ),
    connectors: connectorsSchema.min(1).default(DEFAULT_CONNECTORS),
    isActive: z.boolean(),
    updatedAt: timestampSchema,
    deleted: z.literal(false),
  })
  .overwrite((vehicle) => ({
    ...vehicle,
    motorwayAllowed: vehicle.motorwayAllowed && vehicle.topSpeedKmh >= MIN_MOTORWAY_SPEED_KMH,
  }));

export type VehicleType = (typeof VEHICLE_TYPES)[number];
export type Vehicle = z.infer<typeof vehicleSchema>;
