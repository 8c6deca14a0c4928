import type { Vehicle } from '@arrivolt/core';

function compareActivePriority(a: Vehicle, b: Vehicle): number {
  return (
    Number(b.isActive) - Number(a.isActive) ||
    Date.parse(b.updatedAt) - Date.parse(a.updatedAt) ||
    (a.id < b.id ? -1 : 1)
  );
}

/** After a sync, any number of vehicles can have `isActive` set. Every device selects the same one. */
export function selectActiveVehicle(vehicles: Vehicle[]): Vehicle | null {
  return [...vehicles].sort(compareActivePriority)[0] ?? null;
}

/** Returns the vehicle after `id`, or the first one when `id` is the last. */
export function selectNextVehicle(vehicles: Vehicle[], id: string): Vehicle | null {
  const index = vehicles.findIndex((vehicle) => vehicle.id === id);
  return vehicles[index + 1] ?? vehicles.find((vehicle) => vehicle.id !== id) ?? null;
}
