import { setAutoCharge, setExcludedChargerIds } from '@/entities/trip';
import { getActiveVehicle, saveVehicle } from '@/entities/vehicle';
import { usePlanTrip } from '@/features/plan-trip';

import type { ChargingFix } from './chargingFixes';

function addType2Connector(): void {
  const vehicle = getActiveVehicle();
  // The second press of a double tap finds the connector already there.
  if (!vehicle || vehicle.connectors.includes('type2')) return;
  void saveVehicle({ ...vehicle, connectors: [...vehicle.connectors, 'type2'] });
}

/** Returns a function that applies `fix` to the draft or the active vehicle, and plans again. */
export function useChargingFix(): (fix: ChargingFix) => void {
  const { startPlanning } = usePlanTrip();
  return (fix) => {
    if (fix === 'addChargingStops') setAutoCharge(true);
    if (fix === 'allowExcludedChargers') setExcludedChargerIds([]);
    if (fix === 'addAdapter') addType2Connector();
    startPlanning();
  };
}
