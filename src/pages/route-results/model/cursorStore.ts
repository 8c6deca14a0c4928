import { create } from 'zustand';

// A store instead of page state, so that a scrub step renders only the chart and map cursors.
const useCursorStore = create<{ distanceM: number | null }>(() => ({ distanceM: null }));

/** Returns the scrubbed distance along the selected route, or null outside a scrub gesture. */
export function useCursorDistanceM(): number | null {
  return useCursorStore((state) => state.distanceM);
}

export function useIsScrubbing(): boolean {
  return useCursorStore((state) => state.distanceM !== null);
}

export function setCursorDistanceM(distanceM: number | null): void {
  useCursorStore.setState({ distanceM });
}
