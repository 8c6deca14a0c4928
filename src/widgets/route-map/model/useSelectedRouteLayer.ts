import {
  type BatterySettings,
  createRoutePath,
  findThresholdDistanceM,
  getBatteryCurve,
  getBatterySegments,
  type RouteOption,
} from '@arrivolt/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';
import type { MapLine, MapMarker } from '@/shared/map';

import { createSelectedLines } from './routeLines';

interface MapLayer {
  lines: MapLine[];
  markers: MapMarker[];
}

/** Returns the lines of `route`, coloured by battery, and the markers on them. */
export function useSelectedRouteLayer(
  route: RouteOption | undefined,
  settings: BatterySettings | undefined,
  cursorDistanceM: number | null
): MapLayer {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();

  // A recalculation replaces `route` but keeps its geometry.
  const { polyline, distanceM = 0 } = route ?? {};
  const path = useMemo(
    () => (polyline ? createRoutePath({ polyline, distanceM }) : null),
    [polyline, distanceM]
  );

  const layer = useMemo((): MapLayer => {
    if (!route || !path) return { lines: [], markers: [] };
    if (!settings) return { lines: createSelectedLines(path, []), markers: [] };

    const curve = getBatteryCurve(route, settings);
    const thresholdsPct = { empty: 0, reserve: settings.reservePct };
    const kinds = settings.reservePct > 0 ? (['empty', 'reserve'] as const) : (['empty'] as const);
    const markers = kinds.flatMap((kind) => {
      const thresholdDistanceM = findThresholdDistanceM(curve, thresholdsPct[kind]);
      if (thresholdDistanceM === null) return [];
      const distance = formatDistance(thresholdDistanceM).text;
      return {
        id: kind,
        kind,
        coordinate: path.getCoordinateAt(thresholdDistanceM),
        caption: t(`map.${kind}.caption`),
        accessibilityLabel: t(`map.${kind}.label`, { distance }),
      };
    });
    const segments = getBatterySegments(curve, settings.reservePct);
    return { lines: createSelectedLines(path, segments), markers };
  }, [route, path, settings, t, formatDistance]);

  if (!path || cursorDistanceM === null) return layer;
  const cursor: MapMarker = {
    id: 'cursor',
    kind: 'cursor',
    coordinate: path.getCoordinateAt(cursorDistanceM),
    accessibilityLabel: t('map.cursor', { distance: formatDistance(cursorDistanceM).text }),
  };
  return { ...layer, markers: [...layer.markers, cursor] };
}
