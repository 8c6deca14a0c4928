import {
  type Coordinate,
  ELEVATION_INTERVAL_M,
  MAX_ROUTE_COUNT,
  MIN_MOTORWAY_SPEED_KMH,
  type RouteRequest,
} from '@arrivolt/core';

const MAX_MOPED_SPEED_KMH = 45;
/** With the default of 35 km, Valhalla moves a distant stop onto a road without a warning. */
const SEARCH_CUTOFF_M = 2000;
/** `exclude_highways` does not apply to the edge that a location snaps to. */
const NON_MOTORWAY_FILTER = { max_road_class: 'trunk', exclude_ramp: true };

/** Lets a location use any connected road nearby, when its nearest road is isolated. */
export const WIDE_SNAP_OPTIONS = { radius: 200, minimum_reachability: 100 };

export function shouldAvoidMotorways({ avoidHighways, topSpeedKmh }: RouteRequest): boolean {
  return avoidHighways || topSpeedKmh < MIN_MOTORWAY_SPEED_KMH;
}

export function convertToLocation({ lat, lng }: Coordinate): { lat: number; lon: number } {
  return { lat, lon: lng };
}

/** Covers one leg, because Valhalla ignores `alternates` with three or more locations. */
export function createRouteQuery(
  endpoints: [Coordinate, Coordinate],
  request: RouteRequest,
  snapOptions?: typeof WIDE_SNAP_OPTIONS
): object {
  // A moped entered as 28 mph has a topSpeedKmh of 45.06.
  const topSpeedKmh = Math.round(request.topSpeedKmh);
  const isMoped = topSpeedKmh <= MAX_MOPED_SPEED_KMH;
  const isSlowMotorcycle = !isMoped && request.topSpeedKmh < MIN_MOTORWAY_SPEED_KMH;
  const avoidMotorways = shouldAvoidMotorways(request);
  const costing = isMoped ? 'motor_scooter' : 'motorcycle';

  return {
    locations: endpoints.map((endpoint) => ({
      ...convertToLocation(endpoint),
      search_cutoff: SEARCH_CUTOFF_M,
      ...(avoidMotorways && { search_filter: NON_MOTORWAY_FILTER }),
      ...snapOptions,
    })),
    costing,
    costing_options: {
      [costing]: {
        top_speed: topSpeedKmh,
        use_tracks: 0,
        ...(avoidMotorways && { exclude_highways: true }),
        // No option bans motorroads for this costing; this one penalises them.
        ...(isSlowMotorcycle && { use_highways: 0 }),
      },
    },
    alternates: request.alternatives ? MAX_ROUTE_COUNT - 1 : 0,
    directions_type: 'maneuvers',
    elevation_interval: ELEVATION_INTERVAL_M,
    units: 'kilometers',
  };
}
