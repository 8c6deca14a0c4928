import { create } from 'zustand';

import { getTrip, openTripAsDraft } from '@/entities/trip';
import { activateVehicle, getActiveVehicle } from '@/entities/vehicle';

const useVehiclePromptStore = create(() => ({ isOpen: false }));

/** True from opening a trip whose vehicle was deleted until the rider answers the prompt. */
export function useIsVehiclePromptOpen(): boolean {
  return useVehiclePromptStore((state) => state.isOpen);
}

export function closeVehiclePrompt(): void {
  useVehiclePromptStore.setState({ isOpen: false });
}

/** Restores the inputs, the vehicle and the cached results of a saved trip in the draft. */
export async function openSavedTrip(tripId: string): Promise<void> {
  const trip = getTrip(tripId);
  if (trip === null) return;
  await openTripAsDraft(trip);
  activateVehicle(trip.vehicleId);
  const vehicle = getActiveVehicle();
  // An empty garage offers no choice, and has a state of its own in Planner.
  useVehiclePromptStore.setState({ isOpen: vehicle !== null && vehicle.id !== trip.vehicleId });
}
