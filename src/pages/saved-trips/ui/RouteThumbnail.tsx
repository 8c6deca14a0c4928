import { decodePolyline, type Waypoint } from '@arrivolt/core';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useColors } from '@/shared/theme';

import { getThumbnailPoints, THUMBNAIL_SIZE } from '../model/thumbnailPoints';

interface RouteThumbnailProps {
  waypoints: Waypoint[];
  /** Without it, a dotted line joins `waypoints`. */
  polyline: string | undefined;
}

export const RouteThumbnail = memo(function RouteThumbnail({
  waypoints,
  polyline,
}: RouteThumbnailProps): ReactElement {
  const colors = useColors();
  const points = getThumbnailPoints(polyline ? decodePolyline(polyline) : waypoints);
  const [start] = points;
  const end = points.at(-1);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={polyline ? undefined : [0.1, 6]}
      />
      <Circle cx={end?.x} cy={end?.y} r={4.5} fill={colors.primary} />
      <Circle
        cx={start?.x}
        cy={start?.y}
        r={3.5}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={2}
      />
    </Svg>
  );
});
