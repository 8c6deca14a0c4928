import { MAX_BASE_CONSUMPTION_SPEED_KMH, MIN_MOTORWAY_SPEED_KMH } from '@arrivolt/core';
import { round } from 'es-toolkit/math/round';

const HIGHWAY_CONSUMPTION_FACTOR = 1.4;

export function canUseMotorways(topSpeedKmh: number | null): boolean {
  return topSpeedKmh !== null && topSpeedKmh >= MIN_MOTORWAY_SPEED_KMH;
}

export function hasHighwayConsumption(topSpeedKmh: number | null): boolean {
  return topSpeedKmh !== null && topSpeedKmh > MAX_BASE_CONSUMPTION_SPEED_KMH;
}

export function suggestHighwayConsumptionWhKm(consumptionWhKm: number): number {
  return round(consumptionWhKm * HIGHWAY_CONSUMPTION_FACTOR, 1);
}
