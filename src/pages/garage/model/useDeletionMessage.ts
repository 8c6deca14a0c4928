import { useTranslation } from 'react-i18next';

import { useTrips } from '@/entities/trip';
import { selectNextVehicle, useActiveVehicle, useVehicles } from '@/entities/vehicle';

/** Returns one sentence for each consequence of deleting the vehicle. */
export function useDeletionMessage(vehicleId: string): string {
  const { t } = useTranslation();
  const isActive = useActiveVehicle()?.id === vehicleId;
  const nextVehicle = selectNextVehicle(useVehicles(), vehicleId);
  const tripCount = useTrips().filter((trip) => trip.vehicleId === vehicleId).length;

  const sentences: string[] = [];
  if (!nextVehicle) sentences.push(t('garage.deletion.lastVehicle'));
  else if (isActive) sentences.push(t('garage.deletion.nextVehicle', { name: nextVehicle.name }));
  if (tripCount > 0) sentences.push(t('garage.deletion.trips', { count: tripCount }));
  return sentences.length > 0 ? sentences.join(' ') : t('garage.deletion.permanent');
}
