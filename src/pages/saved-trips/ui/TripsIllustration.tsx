import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/shared/theme';

/** A bookmarked map card with a route past a lake and a charging stop. */
export function TripsIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={200} height={168} viewBox="0 0 200 168">
      <Circle cx={100} cy={84} r={84} fill={colors.primaryContainer} />
      <G transform="rotate(-5 100 84)">
        <Rect
          x={30}
          y={30}
          width={140}
          height={110}
          rx={16}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Rect x={38} y={38} width={124} height={94} rx={10} fill={colors.mapTerrain} />
        <Path d="M54 80c-8-14 6-32 26-32s26 12 12 20-28 28-38 12z" fill={colors.mapWater} />
        <Path
          d="M56 114c24 4 28-14 42-22s36 16 44-8"
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle
          cx={56}
          cy={114}
          r={5}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Circle cx={142} cy={84} r={6.5} fill={colors.primary} />
        <Circle
          cx={98}
          cy={92}
          r={11}
          fill={colors.successGraphic}
          stroke={colors.surface}
          strokeWidth={2}
        />
        <Path d="M99.5 85l-6 8h4l-1 6 6-8h-4z" fill={colors.surface} />
        <Path d="M128 26a4 4 0 0 1 4-4h16a4 4 0 0 1 4 4v34l-12-8-12 8z" fill={colors.primary} />
      </G>
    </Svg>
  );
}
