import type { ChargingStatus } from '@arrivolt/core';

export type ChargingFailure = Exclude<ChargingStatus, 'notNeeded' | 'added'>;

export function isChargingFailure(status: ChargingStatus): status is ChargingFailure {
  return status !== 'notNeeded' && status !== 'added';
}
