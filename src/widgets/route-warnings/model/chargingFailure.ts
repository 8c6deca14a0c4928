import type { ChargingStatus, RouteOption } from '@arrivolt/core';

export type ChargingFailure = Exclude<ChargingStatus, 'notNeeded' | 'added'>;

export type ChargingFix = 'addChargingStops' | 'updateChargingStops' | 'addAdapter' | 'retry';

export function isChargingFailure(status: ChargingStatus): status is ChargingFailure {
  return status !== 'notNeeded' && status !== 'added';
}

/** Returns the way in which a new plan can improve `route`, which breaches the reserve, or null. */
export function findChargingFix({
  chargingStatus,
  plannedStatus,
  nearbyConnectors,
}: RouteOption): ChargingFix | null {
  switch (chargingStatus) {
    // Automatic charging is off, or the breach came from a recalculation.
    case 'notNeeded':
      return 'addChargingStops';
    case 'added':
      return plannedStatus === 'ok' ? 'updateChargingStops' : null;
    case 'connectorMismatch':
      return nearbyConnectors.includes('type2') ? 'addAdapter' : null;
    case 'requestFailed':
      return 'retry';
    case 'notFound':
    case 'stopLimitExceeded':
      return null;
  }
}
