import { z } from 'zod';

import { chargerIdSchema } from './charger';
import { createRangeSchema } from './range';
import { recordIdSchema, timestampSchema } from './record';
import { waypointSchema } from './waypoint';

export const START_CHARGE_RANGE_PCT = { min: 5, max: 100 } as const;
export const RESERVE_RANGE_PCT = { min: 0, max: 50 } as const;
export const MAX_STOP_COUNT = 10;
export const MAX_CHARGING_STOP_COUNT = 5;
export const MAX_ROUTE_COUNT = 3;
export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_EXCLUDED_CHARGER_COUNT = 100;

export const reservePctSchema = createRangeSchema(RESERVE_RANGE_PCT).int();

const routeIndexSchema = createRangeSchema({ min: 0, max: MAX_ROUTE_COUNT - 1 }).int();

const chargingStopTargetSchema = waypointSchema
  .pick({ id: true, chargeTargetPct: true })
  .extend({ routeIndex: routeIndexSchema });

export const tripInputsSchema = z.object({
  /** The origin and the rider's stops. Charging stops belong to each `RouteOption`. */
  waypoints: z
    .array(waypointSchema)
    .min(2)
    .max(1 + MAX_STOP_COUNT),
  startChargePct: createRangeSchema(START_CHARGE_RANGE_PCT).int(),
  reservePct: reservePctSchema,
  avoidMotorways: z.boolean(),
  autoCharge: z.boolean(),
  /** Null means the time of planning. */
  departureAt: timestampSchema.nullable().default(null),
  excludedChargerIds: z.array(chargerIdSchema).max(MAX_EXCLUDED_CHARGER_COUNT).default([]),
  /** The targets that the rider chose at charging stops. `planTrip` does not apply them. */
  chargingStopTargets: z
    .array(chargingStopTargetSchema)
    .max(MAX_ROUTE_COUNT * (MAX_STOP_COUNT + MAX_CHARGING_STOP_COUNT))
    .default([]),
});

export const tripPlanSchema = tripInputsSchema.extend({
  id: recordIdSchema,
  name: z.string().trim().min(1).max(MAX_TRIP_NAME_LENGTH),
  vehicleId: recordIdSchema,
  selectedRouteIndex: routeIndexSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.literal(false),
});

export type TripInputs = z.infer<typeof tripInputsSchema>;
export type TripPlan = z.infer<typeof tripPlanSchema>;
