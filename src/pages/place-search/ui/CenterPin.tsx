import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useColors } from '@/shared/theme';

/** The tip of the pin is at the centre of the view. */
export function CenterPin(): ReactElement {
  const { primary, surface, text } = useColors();
  return (
    <Svg width={40} height={112} viewBox="-20 -56 40 112">
      <Ellipse rx={8} ry={3.5} fill={text} fillOpacity={0.2} />
      <Path d="M0 -1V-22" stroke={primary} strokeWidth={3} strokeLinecap="round" />
      <Circle cy={-35} r={17} fill={primary} stroke={surface} strokeWidth={2.5} />
      <Circle cy={-35} r={5.5} fill={surface} />
    </Svg>
  );
}
