import type { ZoomTransform } from 'd3-zoom';
import { type ReactElement, useId } from 'react';

import { convertScaleToZoom } from '@/shared/map';
import { useColors } from '@/shared/theme';

const MIN_CELL_SIZE = 48;

/** Makes panning and zooming visible where the preview has no map data. */
export function Grid({ transform: { x, y, k } }: { transform: ZoomTransform }): ReactElement {
  const colors = useColors();
  const patternId = useId();
  const size = MIN_CELL_SIZE * 2 ** (convertScaleToZoom(k) % 1);
  return (
    <g>
      <pattern
        id={patternId}
        patternUnits="userSpaceOnUse"
        x={x % size}
        y={y % size}
        width={size}
        height={size}
      >
        <rect width={size} height={size} stroke={colors.mapRoad} strokeOpacity={0.7} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </g>
  );
}
