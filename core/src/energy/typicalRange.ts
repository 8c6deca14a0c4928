import type { Vehicle } from '../schemas/vehicle';

/** Returns the distance from full to empty on a flat road, with weather factors of 1. */
export function getTypicalRangeM(
  vehicle: Pick<Vehicle, 'capacityKwh' | 'consumptionWhKm'>
): number {
  const rangeKm = (vehicle.capacityKwh * 1000) / vehicle.consumptionWhKm;
  return rangeKm * 1000;
}
