import { z } from 'zod';

import { ApiError } from '../api/apiError';
import type { PlanningApi } from '../api/planning';
import { tripInputsSchema } from '../schemas/tripPlan';
import { vehicleSchema } from '../schemas/vehicle';
import { findRepeatedWaypointIndex } from './repeatedWaypoint';

const planRequestSchema = tripInputsSchema.extend({
  vehicle: z.object(vehicleSchema.shape).pick({
    capacityKwh: true,
    consumptionWhKm: true,
    highwayConsumptionWhKm: true,
    topSpeedKmh: true,
    massKg: true,
    motorwayAllowed: true,
    chargerPowerKw: true,
    connectors: true,
  }),
});

/** Fields that have a default are optional. */
export type PlanRequest = z.input<typeof planRequestSchema>;
export type ParsedPlanRequest = z.output<typeof planRequestSchema>;

/** What every step of one plan shares. */
export interface PlanContext {
  request: ParsedPlanRequest;
  api: PlanningApi;
  signal: AbortSignal;
}

/** Applies the defaults. Throws `ApiError` with code `invalidRequest`. */
export function parsePlanRequest(request: PlanRequest): ParsedPlanRequest {
  const { data, error } = planRequestSchema.safeParse(request);
  if (error) throw new ApiError('invalidRequest', z.prettifyError(error), { cause: error });

  const index = findRepeatedWaypointIndex(data.waypoints);
  if (index !== null) {
    const message = `waypoints[${index}] has the same position as waypoints[${index - 1}]`;
    throw new ApiError('invalidRequest', message, { legIndex: index - 1 });
  }
  return data;
}
