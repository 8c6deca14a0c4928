import type { BatterySegment, Coordinate, RoutePath } from '@arrivolt/core';

import { STATUS_STYLES } from '@/entities/route';
import type { MapLine } from '@/shared/map';

const ROUTE_WIDTH = 5;
/** Where a trip uses a road twice, the worse status is on top. */
const SEGMENT_Z_INDEXES = { belowReserve: 4, unreachable: 5 };

export function createAlternativeLine(routeIndex: number, coordinates: Coordinate[]): MapLine {
  return {
    id: `alternative-${routeIndex}`,
    coordinates,
    color: 'textDisabled',
    width: 4,
    zIndex: 1,
  };
}

/**
 * Draws the low-battery segments over one unbroken line, whose coordinates therefore stay the same
 * object while a slider moves.
 */
export function createSelectedLines(path: RoutePath, segments: BatterySegment[]): MapLine[] {
  const { coordinates } = path;
  const segmentLines = segments.flatMap(({ status, startM, endM }, index) =>
    status === 'ok'
      ? []
      : {
          id: `segment-${index}`,
          coordinates: path.sliceBetween(startM, endM),
          color: STATUS_STYLES[status].lineColor,
          width: ROUTE_WIDTH,
          zIndex: SEGMENT_Z_INDEXES[status],
        }
  );
  return [
    { id: 'casing', coordinates, color: 'surface', width: ROUTE_WIDTH + 4, zIndex: 2 },
    { id: 'route', coordinates, color: 'primary', width: ROUTE_WIDTH, zIndex: 3 },
    ...segmentLines,
  ];
}
