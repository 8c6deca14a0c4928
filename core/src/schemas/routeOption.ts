import { z } from 'zod';

import { connectorsSchema } from './charger';
import { waypointSchema } from './waypoint';

const legSchema = z.object({
  fromId: z.string(),
  toId: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  climbM: z.number(),
  descentM: z.number(),
  tempC: z.number().nullable(),
  windKmh: z.number().nullable(),
  /** Negative for a tailwind. */
  headwindKmh: z.number().nullable(),
  energyWh: z.number(),
  arrivalPct: z.number(),
  /** The charge target at the waypoint `toId`. */
  chargeTargetPct: z.number().nullable(),
  /** The charging time at the waypoint `toId`. */
  dwellS: z.number(),
});

const profilePointSchema = z.object({
  legIndex: z.int(),
  /** Measured from the origin of the route. */
  distanceM: z.number(),
  elevationM: z.number(),
  /** Measured from the start of the leg, so it does not depend on the state of charge. */
  energyWh: z.number(),
});

const routeStatusSchema = z.enum(['ok', 'belowReserve', 'unreachable']);

export const routeOptionSchema = z.object({
  index: z.int(),
  polyline: z.string(),
  distanceM: z.number(),
  /** Riding time, without dwell. */
  durationS: z.number(),
  /** `legs[i]` leads from `waypoints[i]` to `waypoints[i + 1]`. */
  legs: z.array(legSchema).min(1),
  status: routeStatusSchema,
  /** `status` as planned. Planning again can fix only a breach that a recalculation caused. */
  plannedStatus: routeStatusSchema,
  waypoints: z.array(waypointSchema).min(2),
  batteryProfile: z.array(profilePointSchema),
  chargingStatus: z.enum([
    'notNeeded',
    'added',
    'notFound',
    'connectorMismatch',
    'stopLimitExceeded',
    'requestFailed',
  ]),
  /** The connectors of nearby chargers; empty unless `chargingStatus` is `connectorMismatch`. */
  nearbyConnectors: connectorsSchema,
});

export type Leg = z.infer<typeof legSchema>;
export type ProfilePoint = z.infer<typeof profilePointSchema>;
export type RouteOption = z.infer<typeof routeOptionSchema>;
export type RouteStatus = RouteOption['status'];
export type ChargingStatus = RouteOption['chargingStatus'];
