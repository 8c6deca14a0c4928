import type { PlanStep } from '@arrivolt/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePlanTrip } from '@/features/plan-trip';
import { useAppNavigation } from '@/shared/navigation';

export interface PendingPlan {
  step: PlanStep;
  cancelPlan: () => void;
}

/**
 * Returns the plan in progress, or null. Closing the screen cancels it. The screen closes itself
 * when it has no results, and when the plan that opened it fails or is cancelled.
 */
export function usePendingPlan(hasResults: boolean): PendingPlan | null {
  const { state, cancelPlanning } = usePlanTrip();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isLoading = state.status === 'loading';

  const [isInitialPlan, setIsInitialPlan] = useState(isLoading);
  if (isInitialPlan && state.status === 'idle') setIsInitialPlan(false);
  const shouldClose = isFocused && !isLoading && (isInitialPlan || !hasResults);

  useEffect(() => {
    // After a failure, `cancelPlanning` would dismiss the error that Planner has to show.
    if (isLoading) return navigation.addListener('beforeRemove', cancelPlanning);
  }, [isLoading, navigation, cancelPlanning]);

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  function cancelPlan(): void {
    if (isInitialPlan && navigation.isFocused()) navigation.goBack();
    else cancelPlanning();
  }

  return isLoading ? { step: state.step, cancelPlan } : null;
}
