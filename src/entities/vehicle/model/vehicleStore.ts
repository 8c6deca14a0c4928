import { type Vehicle, vehicleSchema } from '@arrivolt/core';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { createRecordCollection } from '@/shared/storage';

import { selectActiveVehicle, selectNextVehicle } from './activeVehicle';

type VehicleInput = Omit<Vehicle, 'isActive' | 'updatedAt' | 'deleted'>;

export const vehicleCollection = createRecordCollection({
  name: 'vehicles',
  version: 1,
  schema: vehicleSchema,
});

export const loadVehicles = vehicleCollection.load;

/** The collection is sorted by id, so the timestamp prefix lists vehicles in creation order. */
export function createVehicleId(): string {
  return `${Date.now()}-${randomUUID()}`;
}

function getVehicles(): Vehicle[] {
  return vehicleCollection.store.getState().records;
}

export function getActiveVehicle(): Vehicle | null {
  return selectActiveVehicle(getVehicles());
}

/** `isActive` is the stored flag; `useActiveVehicle` returns the one vehicle that is active. */
export function useVehicles(): Vehicle[] {
  return useStore(vehicleCollection.store, getVehicles);
}

export function useVehicle(id: string | null | undefined): Vehicle | null {
  return useVehicles().find((vehicle) => vehicle.id === id) ?? null;
}

export function useActiveVehicle(): Vehicle | null {
  return useStore(vehicleCollection.store, getActiveVehicle);
}

/** Has no effect when no vehicle has this `id`. */
export function activateVehicle(id: string): void {
  if (!vehicleCollection.getRecord(id)) return;
  for (const vehicle of getVehicles()) {
    const isActive = vehicle.id === id;
    if (vehicle.isActive !== isActive) void vehicleCollection.saveRecord({ ...vehicle, isActive });
  }
}

/**
 * Keeps the active vehicle as it is, except that the first vehicle becomes active. Resolves to
 * false when the change could not be persisted.
 */
export function saveVehicle(vehicle: VehicleInput): Promise<boolean> {
  const activeId = getActiveVehicle()?.id ?? vehicle.id;
  const isActive = vehicle.id === activeId;
  const write = vehicleCollection.saveRecord({ ...vehicle, isActive, deleted: false });
  // If no vehicle has the flag, the new updatedAt would otherwise make this one active.
  activateVehicle(activeId);
  return write;
}

/** Resolves to false when the deletion could not be persisted. */
export function deleteVehicle(id: string): Promise<boolean> {
  const nextVehicle = selectNextVehicle(getVehicles(), id);
  if (nextVehicle && getActiveVehicle()?.id === id) activateVehicle(nextVehicle.id);
  return vehicleCollection.deleteRecord(id);
}
