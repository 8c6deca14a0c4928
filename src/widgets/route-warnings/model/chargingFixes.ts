import type { RouteOption, TripInputs } from '@arrivolt/core';

export type ChargingFix =
  'addChargingStops' | 'updateChargingStops' | 'allowExcludedChargers' | 'addAdapter' | 'retry';

/** Returns the ways in which a new plan can improve a route that breaches the reserve. */
export function getChargingFixes(
  { chargingStatus, plannedStatus, nearbyConnectors }: RouteOption,
  { excludedChargerIds }: TripInputs
): ChargingFix[] {
  // Automatic charging is off, or the breach came from a recalculation.
  if (chargingStatus === 'notNeeded') return ['addChargingStops'];
  if (chargingStatus === 'requestFailed') return ['retry'];
  if (plannedStatus === 'ok') return ['updateChargingStops'];

  const fixes: ChargingFix[] = [];
  if (nearbyConnectors.includes('type2')) fixes.push('addAdapter');
  if (excludedChargerIds.length > 0) fixes.push('allowExcludedChargers');
  return fixes;
}
