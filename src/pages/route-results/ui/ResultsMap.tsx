import type { ReactElement } from 'react';

import {
  getDraftWaypoints,
  getSelectedRoute,
  selectRoute,
  type TripResults,
  useDraft,
} from '@/entities/trip';
import type { ToolbarWidths } from '@/shared/map';
import { RouteMap } from '@/widgets/route-map';

import { useCursorDistanceM } from '../model/cursorStore';

interface ResultsMapProps {
  /** Null while a plan is in progress, when the map shows only the draft's waypoints. */
  results: TripResults | null;
  topInset: number;
  toolbarWidths?: ToolbarWidths;
  bottomInset: number;
}

export function ResultsMap({ results, ...layoutProps }: ResultsMapProps): ReactElement {
  const draft = useDraft();
  const cursorDistanceM = useCursorDistanceM();
  if (!results) return <RouteMap waypoints={getDraftWaypoints(draft)} {...layoutProps} />;
  return (
    <RouteMap
      waypoints={getSelectedRoute(results).waypoints}
      routes={results.routes}
      selectedRouteIndex={results.selectedRouteIndex}
      batterySettings={results.request}
      onSelectRoute={selectRoute}
      cursorDistanceM={cursorDistanceM}
      {...layoutProps}
    />
  );
}
