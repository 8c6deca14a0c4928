import type { RouteOption } from '../schemas/routeOption';
import { getRouteStatus } from './routeStatus';
import { type BatterySettings, simulateLegs } from './stateOfCharge';

/** Updates arrivals, dwells and `status`, but not `plannedStatus` or `chargingStatus`. */
export function recalculateRoute(route: RouteOption, settings: BatterySettings): RouteOption {
  const legs = simulateLegs(route.legs, settings.vehicle, settings.startChargePct);
  return { ...route, legs, status: getRouteStatus(legs, settings.reservePct) };
}

/** Sets or clears the charge target of `waypointId`, if the route has it, and recalculates. */
export function applyChargeTarget(
  route: RouteOption,
  waypointId: string,
  chargeTargetPct: number | null,
  settings: BatterySettings
): RouteOption {
  const waypoints = route.waypoints.map((waypoint) =>
    waypoint.id === waypointId ? { ...waypoint, chargeTargetPct } : waypoint
  );
  const legs = route.legs.map((leg) =>
    leg.toId === waypointId ? { ...leg, chargeTargetPct } : leg
  );
  return recalculateRoute({ ...route, waypoints, legs }, settings);
}
