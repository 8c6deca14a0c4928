import { useShallow } from 'zustand/react/shallow';

import type { MapMarker } from './mapViewProps';

function omitCursor(markers: MapMarker[]): MapMarker[] {
  return markers.filter(({ kind }) => kind !== 'cursor');
}

/** Returns the same array while only the cursor moves, so that the captions stay where they are. */
export function useStaticMarkers(markers: MapMarker[]): MapMarker[] {
  return useShallow(omitCursor)(markers);
}
