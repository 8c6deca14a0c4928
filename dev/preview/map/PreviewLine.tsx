import { type ReactElement, useMemo } from 'react';

import type { MapLine, Viewport } from '@/shared/map';
import { useColors } from '@/shared/theme';

import { formatSvgPoints } from './svgPoints';

const TOUCH_WIDTH = 24;

interface PreviewLineProps {
  line: MapLine;
  viewport: Viewport;
}

export function PreviewLine({ line, viewport }: PreviewLineProps): ReactElement {
  const colors = useColors();
  const { coordinates, color, width, action } = line;
  const points = useMemo(() => formatSvgPoints(coordinates, viewport), [coordinates, viewport]);
  return (
    <g>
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
}
