import { useCallback, useEffect } from 'react';

import { setExcludedChargerIds, type TripResults } from '@/entities/trip';
import { usePlanTrip } from '@/features/plan-trip';
import { useAppNavigation } from '@/shared/navigation';

/**
 * Returns a function that ends the running or failed plan and allows the chargers of `results`
 * again, so that they do not count as out of date. Leaving the screen calls it too.
 */
export function useReplanCancellation(results: TripResults): () => void {
  const navigation = useAppNavigation();
  const { cancelPlanning } = usePlanTrip();
  const { excludedChargerIds } = results.request;

  const cancelReplan = useCallback(() => {
    cancelPlanning();
    setExcludedChargerIds(excludedChargerIds);
  }, [cancelPlanning, excludedChargerIds]);

  useEffect(() => navigation.addListener('beforeRemove', cancelReplan), [navigation, cancelReplan]);

  return cancelReplan;
}
