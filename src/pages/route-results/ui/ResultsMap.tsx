import { type ReactElement, useMemo } from 'react';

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
import { applyPreviewChanges, usePreviewChanges } from '../model/previewStore';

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
  const changes = usePreviewChanges();
  const preview = useMemo(
    () => results && applyPreviewChanges(results, changes),
    [results, changes]
  );

  if (!preview) return <RouteMap waypoints={getDraftWaypoints(draft)} {...layoutProps} />;
  return (
    <RouteMap
      waypoints={getSelectedRoute(preview).waypoints}
      routes={preview.routes}
      selectedRouteIndex={preview.selectedRouteIndex}
      batterySettings={preview.request}
      onSelectRoute={selectRoute}
      cursorDistanceM={cursorDistanceM}
      {...layoutProps}
    />
  );
}
