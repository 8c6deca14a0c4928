import { useCallback } from 'react';

import { isRequestOutdated } from '@/entities/trip';
import { useIsOffline } from '@/shared/api';
import { useDependencies } from '@/shared/dependencies';

import {
  cancelPlanning,
  IDLE_STATE,
  type PlanningState,
  runPlanning,
  usePlanningStore,
} from './planningStore';
import { useTripRequest } from './tripRequest';

interface TripPlanning {
  state: PlanningState;
  canPlan: boolean;
  /** Plans the latest draft for the active vehicle. `state` is `loading` when it returns. */
  startPlanning: () => void;
  cancelPlanning: () => void;
}

export function usePlanTrip(): TripPlanning {
  const dependencies = useDependencies();
  const state = usePlanningStore();
  const request = useTripRequest();
  const isOffline = useIsOffline();
  const startPlanning = useCallback(() => void runPlanning(dependencies), [dependencies]);
  // The error can name a stop that the rider has since changed.
  const isErrorOutdated = state.status === 'error' && isRequestOutdated(state.request, request);

  return {
    state: isErrorOutdated ? IDLE_STATE : state,
    canPlan: request !== null && !isOffline,
    startPlanning,
    cancelPlanning,
  };
}
