import type { ReactElement } from 'react';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { type ColorName, useColors } from '@/shared/theme';

import type { ChartPoint } from '../../model/chartScale';

interface ChartLabelProps extends ChartPoint {
  text: string;
  anchor: TextAnchor;
  color?: ColorName;
}

/** `y` is the baseline. */
export function ChartLabel({
  x,
  y,
  text,
  anchor,
  color = 'textSecondary',
}: ChartLabelProps): ReactElement {
  const colors = useColors();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily="Inter"
      fontSize={11}
      fontWeight="500"
    >
      {text}
    </SvgText>
  );
}
