import { type ReactElement, useMemo } from 'react';

import { getDraftWaypoints, getSelectedRoute, useDraftField, useResults } from '@/entities/trip';
import { useAreResultsOutdated } from '@/features/plan-trip';
import { RouteMap } from '@/widgets/route-map';

interface DraftMapProps {
  topInset: number;
  bottomInset: number;
}

/** Draws the selected route only while it still belongs to the draft. */
export function DraftMap(insets: DraftMapProps): ReactElement {
  const origin = useDraftField('origin');
  const stops = useDraftField('stops');
  const results = useResults();
  const areResultsOutdated = useAreResultsOutdated();
  const waypoints = useMemo(() => getDraftWaypoints({ origin, stops }), [origin, stops]);

  if (results === null || areResultsOutdated) return <RouteMap waypoints={waypoints} {...insets} />;
  return (
    <RouteMap
      waypoints={getSelectedRoute(results).waypoints}
      routes={results.routes}
      selectedRouteIndex={results.selectedRouteIndex}
      batterySettings={results.request}
      {...insets}
    />
  );
}
