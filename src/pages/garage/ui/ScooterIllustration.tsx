import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import { ScooterShape } from '@/entities/vehicle';
import { useColors } from '@/shared/theme';

export function ScooterIllustration(): ReactElement {
  const colors = useColors();
  const { height: windowHeight } = useWindowDimensions();
  return (
    <Svg aria-hidden width={240} height={windowHeight / 4} viewBox="0 0 240 210">
      <Circle cx={120} cy={105} r={104} fill={colors.primaryContainer} />
      <Ellipse cx={122} cy={174} rx={112} ry={6} fill={colors.text} opacity={0.08} />
      <G transform="translate(22 31) scale(1.07)">
        <ScooterShape
          bodyColor={colors.primary}
          trimColor={colors.text}
          accentColor={colors.surface}
        />
      </G>
    </Svg>
  );
}
