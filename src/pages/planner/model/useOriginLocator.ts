import type { Waypoint } from '@arrivolt/core';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getDraft, setOrigin, useDraftField } from '@/entities/trip';
import { type LocationFailure, useCurrentPlace } from '@/features/plan-trip';
import { useDependencies } from '@/shared/dependencies';

import { showWaypointError } from './stopActions';

export interface OriginLocator {
  isLocating: boolean;
  /** Null again once the origin changes. */
  failure: LocationFailure | null;
  locateOrigin: () => Promise<void>;
  dismissFailure: () => void;
}

interface FailedAttempt {
  failure: LocationFailure;
  origin: Waypoint | null;
}

/** Also fills an empty origin on its own, if that needs no permission prompt. */
export function useOriginLocator(): OriginLocator {
  const { location } = useDependencies();
  const { isLocating, findCurrentPlace } = useCurrentPlace();
  const origin = useDraftField('origin');
  const [failedAttempt, setFailedAttempt] = useState<FailedAttempt | null>(null);

  const locateOrigin = useCallback(async () => {
    const initialOrigin = getDraft().origin;
    const result = await findCurrentPlace();
    // A position fix can take seconds, during which the rider may choose an origin.
    if (getDraft().origin !== initialOrigin) return;
    if (result.status === 'found') {
      showWaypointError(setOrigin(result.place, { isCurrentLocation: true }));
    } else {
      setFailedAttempt({ failure: result.status, origin: initialOrigin });
    }
  }, [findCurrentPlace]);

  useEffect(() => {
    if (origin !== null) return;

    async function fillOrigin(): Promise<void> {
      const permission = await location.getPermission();
      if (permission === 'granted') await locateOrigin();
      if (permission === 'denied') setFailedAttempt({ failure: 'denied', origin: null });
    }

    void fillOrigin();
    // The rider may come back from the phone's settings with the permission granted.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void fillOrigin();
    });
    return () => subscription.remove();
  }, [origin, location, locateOrigin]);

  return {
    isLocating,
    failure: failedAttempt?.origin === origin ? failedAttempt.failure : null,
    locateOrigin,
    dismissFailure: () => setFailedAttempt(null),
  };
}
