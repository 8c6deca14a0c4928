import { ApiError, type PlanStep, planTrip } from '@arrivolt/core';
import { create } from 'zustand';

import {
  expireDraftValues,
  setPlannedRoutes,
  subscribeToDraftReplacement,
  type TripRequest,
} from '@/entities/trip';
import type { AppDependencies } from '@/shared/dependencies';

import { addRouteCache } from './routeQuery';
import { getTripRequest } from './tripRequest';

export type PlanningState =
  | { status: 'idle' }
  | { status: 'loading'; step: PlanStep; controller: AbortController }
  | { status: 'error'; error: ApiError; request: TripRequest };

export const IDLE_STATE: PlanningState = { status: 'idle' };

export const usePlanningStore = create<PlanningState>(() => IDLE_STATE);

export function useIsPlanning(): boolean {
  return usePlanningStore((state) => state.status === 'loading');
}

function setPlanningState(state: PlanningState): void {
  usePlanningStore.setState(state, true);
}

/** Also dismisses the error of the last plan. */
export function cancelPlanning(): void {
  const state = usePlanningStore.getState();
  if (state.status === 'loading') state.controller.abort();
  setPlanningState(IDLE_STATE);
}

/** Replaces the plan in progress, if any. A failure leaves the earlier results as they are. */
export async function runPlanning({ api, crashReporter }: AppDependencies): Promise<void> {
  cancelPlanning();
  expireDraftValues();
  const request = getTripRequest();
  if (request === null) return;

  const controller = new AbortController();
  const { signal } = controller;
  function setStep(step: PlanStep): void {
    if (!signal.aborted) setPlanningState({ status: 'loading', step, controller });
  }

  setStep('routing');
  try {
    const routes = await planTrip(request, addRouteCache(api), { signal, onStep: setStep });
    if (signal.aborted) return;
    setPlannedRoutes(request, routes);
    setPlanningState(IDLE_STATE);
  } catch (cause) {
    if (signal.aborted) return;
    // After a timeout, Retry would otherwise join the request that is still in flight.
    controller.abort();
    const isApiError = cause instanceof ApiError;
    if (!isApiError) crashReporter.reportError(cause);
    const error = isApiError ? cause : new ApiError('internalError', 'planTrip failed', { cause });
    setPlanningState({ status: 'error', error, request });
  }
}

subscribeToDraftReplacement(cancelPlanning);
