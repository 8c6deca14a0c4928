import type { Vehicle } from '@arrivolt/core';
import { orderBy } from 'es-toolkit/array/orderBy';

/** After a sync, any number of vehicles can have `isActive` set. Every device selects the same one. */
export function selectActiveVehicle(vehicles: Vehicle[]): Vehicle | null {
  const [activeVehicle] = orderBy(
    vehicles,
    ['isActive', (vehicle) => Date.parse(vehicle.updatedAt), 'id'],
    ['desc', 'desc', 'asc']
  );
  return activeVehicle ?? null;
}

/** Returns the vehicle after `id`, or the first one when `id` is the last. */
export function selectNextVehicle(vehicles: Vehicle[], id: string): Vehicle | null {
  const index = vehicles.findIndex((vehicle) => vehicle.id === id);
  return vehicles[index + 1] ?? vehicles.find((vehicle) => vehicle.id !== id) ?? null;
}
