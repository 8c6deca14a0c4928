import type { Place } from '@arrivolt/core';
import { debounce } from 'es-toolkit/function/debounce';
import { useMemo } from 'react';

import { addStop, removeStop, type WaypointError } from '@/entities/trip';

import { showWaypointError } from './stopActions';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface StopEditing {
  appendStop: (place: Place) => void;
  deleteStop: (stopId: string) => void;
}

function applyEdit(editStops: () => WaypointError | null): void {
  showWaypointError(editStops());
}

/** Ignores the second tap of a double tap: each edit moves a Remove button under the finger. */
export function useStopEditing(): StopEditing {
  const applyFirstEdit = useMemo(
    () => debounce(applyEdit, DOUBLE_TAP_INTERVAL_MS, { edges: ['leading'] }),
    []
  );
  return {
    appendStop: (place) => applyFirstEdit(() => addStop(place)),
    deleteStop: (stopId) => applyFirstEdit(() => removeStop(stopId)),
  };
}
