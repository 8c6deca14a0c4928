import type { ReactElement } from 'react';

import type { MapLine, Viewport } from '@/shared/map';
import { useColors } from '@/shared/theme';

import { formatSvgPoints } from './svgPoints';

const TOUCH_WIDTH = 24;

interface LineLayerProps {
  lines: MapLine[];
  viewport: Viewport;
}

export function LineLayer({ lines, viewport }: LineLayerProps): ReactElement[] {
  const colors = useColors();
  return lines
    .toSorted((first, second) => first.zIndex - second.zIndex)
    .map(({ id, coordinates, color, width, action }) => {
      const points = formatSvgPoints(coordinates, viewport);
      return (
        <g key={id}>
          <polyline points={points} stroke={colors[color]} strokeWidth={width} />
          {action && (
            <polyline
              role="button"
              aria-label={action.accessibilityLabel}
              points={points}
              stroke="transparent"
              strokeWidth={TOUCH_WIDTH}
              cursor="pointer"
              onClick={action.onPress}
            />
          )}
        </g>
      );
    });
}
