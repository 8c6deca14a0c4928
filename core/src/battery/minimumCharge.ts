import { findLowestInteger } from '../math/findLowestInteger';
import { getItem } from '../math/getItem';
import type { RouteOption } from '../schemas/routeOption';
import { START_CHARGE_RANGE_PCT } from '../schemas/tripPlan';
import { CHARGE_TARGET_RANGE_PCT } from '../schemas/waypoint';
import { getRouteStatus } from './routeStatus';
import { type BatterySettings, countLegsToNextCharge, simulateLegs } from './stateOfCharge';

/** Returns the lowest whole start charge that gives status `ok`, or null if 100 % does not. */
export function findMinimumStartChargePct(
  route: RouteOption,
  { vehicle, reservePct }: BatterySettings
): number | null {
  return findLowestInteger(START_CHARGE_RANGE_PCT, (startChargePct) => {
    const legs = simulateLegs(route.legs, vehicle, startChargePct);
    return getRouteStatus(legs, reservePct) === 'ok';
  });
}

/**
 * Returns the lowest whole target at `waypointId` that keeps the reserve until the next charge or
 * the destination. Returns null if 100 % does not, or if no leg starts at `waypointId`.
 */
export function findMinimumChargeTargetPct(
  route: RouteOption,
  waypointId: string,
  { vehicle, reservePct }: BatterySettings
): number | null {
  const firstLegIndex = route.legs.findIndex((leg) => leg.fromId === waypointId);
  if (firstLegIndex === -1) return null;
  const remainingLegs = route.legs.slice(firstLegIndex);
  const legCountToNextCharge = countLegsToNextCharge(remainingLegs);

  // A low target at the next charge can rely on charge from this one, so a later arrival that
  // keeps the reserve now must still keep it.
  function mustKeepReserve(legIndex: number): boolean {
    return (
      legIndex < legCountToNextCharge || getItem(remainingLegs, legIndex).arrivalPct >= reservePct
    );
  }

  return findLowestInteger(CHARGE_TARGET_RANGE_PCT, (targetPct) =>
    simulateLegs(remainingLegs, vehicle, targetPct)
      .filter((_, legIndex) => mustKeepReserve(legIndex))
      .every((leg) => leg.arrivalPct >= reservePct)
  );
}
