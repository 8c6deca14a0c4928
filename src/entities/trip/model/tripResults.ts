import {
  type ProfilePoint,
  type RouteOption,
  routeOptionSchema,
  timestampSchema,
  tripInputsSchema,
  tripPlanSchema,
  vehicleSchema,
} from '@arrivolt/core';
import { z } from 'zod';

type ProfileTuple = [legIndex: number, distanceM: number, elevationM: number, energyWh: number];

function encodeProfilePoint(point: ProfilePoint): ProfileTuple {
  const { legIndex, distanceM, elevationM, energyWh } = point;
  return [legIndex, Math.round(distanceM), Math.round(elevationM), Math.round(energyWh)];
}

function decodeProfilePoint(tuple: ProfileTuple): ProfilePoint {
  const [legIndex, distanceM, elevationM, energyWh] = tuple;
  return { legIndex, distanceM, elevationM, energyWh };
}

const profilePointCodec = z.codec(
  z.tuple([z.int(), z.int(), z.int(), z.int()]),
  routeOptionSchema.shape.batteryProfile.element,
  { encode: encodeProfilePoint, decode: decodeProfilePoint }
);

/** `encode` returns the stored form, which has each profile point as an integer tuple. */
export const tripResultsSchema = z
  .object({
    routes: z.array(routeOptionSchema.extend({ batteryProfile: z.array(profilePointCodec) })),
    selectedRouteIndex: tripPlanSchema.shape.selectedRouteIndex,
    /** The inputs and the vehicle that `routes` describes, kept current by each recalculation. */
    request: tripInputsSchema.extend({ vehicle: vehicleSchema }),
    plannedAt: timestampSchema,
  })
  .refine(({ routes, selectedRouteIndex }) => selectedRouteIndex < routes.length);

export type TripResults = z.output<typeof tripResultsSchema>;
export type StoredTripResults = z.input<typeof tripResultsSchema>;
export type TripRequest = TripResults['request'];

export function getSelectedRoute({ routes, selectedRouteIndex }: TripResults): RouteOption {
  const route = routes[selectedRouteIndex];
  if (route) return route;
  throw new RangeError(
    `selectedRouteIndex must be below ${routes.length}, received ${selectedRouteIndex}`
  );
}
