import { memo, type ReactElement, useId } from 'react';

import type { Viewport } from '@/shared/map';
import { useColors } from '@/shared/theme';

import { demoRegion } from '../../demo-region';
import { formatSvgPoints } from './svgPoints';

interface BaseMapProps {
  viewport: Viewport;
  zoom: number;
}

const ROAD_WIDTHS = { secondary: 1.4, primary: 2.2, motorway: 2.8 };
const REFERENCE_ZOOM = 8.5;

/** Draws the terrain, water and roads of the demo region. */
export const BaseMap = memo(function BaseMap({ viewport, zoom }: BaseMapProps): ReactElement {
  const colors = useColors();
  const blurId = useId();
  // Symbols grow with the zoom, but more slowly than distances do.
  const symbolScale = Math.min(1.3 ** (zoom - REFERENCE_ZOOM), 4);
  return (
    <g>
      <filter id={blurId} filterUnits="userSpaceOnUse" colorInterpolationFilters="sRGB">
        <feGaussianBlur stdDeviation={7 * symbolScale} />
      </filter>
      <g fill={colors.mapTerrain} filter={`url(#${blurId})`}>
        {demoRegion.terrains.map(({ coordinates }, index) => (
          <polygon key={index} points={formatSvgPoints(coordinates, viewport)} />
        ))}
      </g>
      {demoRegion.waters.map(({ coordinates }, index) => (
        <polygon
          key={index}
          points={formatSvgPoints(coordinates, viewport)}
          fill={colors.mapWater}
        />
      ))}
      {demoRegion.roads.map(({ coordinates, roadClass }, index) => (
        <polyline
          key={index}
          points={formatSvgPoints(coordinates, viewport)}
          stroke={roadClass === 'motorway' ? colors.mapMotorway : colors.mapRoad}
          strokeWidth={ROAD_WIDTHS[roadClass] * symbolScale}
        />
      ))}
    </g>
  );
});
