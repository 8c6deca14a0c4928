import { memo, type ReactElement } from 'react';
import Svg, { Text } from 'react-native-svg';

import { useColors } from '../theme';
import { getCaptionFrame, type PositionedCaption } from './captionLayout';
import { CAPTION_FONT_SIZE } from './captionText';

type CaptionViewProps = Omit<PositionedCaption, 'id' | 'coordinate'>;

const BASELINE_Y = 13;

export const CaptionView = memo(function CaptionView({
  text,
  gap,
  side,
  color,
}: CaptionViewProps): ReactElement {
  const colors = useColors();
  const { width, height } = getCaptionFrame({ text, gap, side });
  const textProps = {
    x: side === 'right' ? gap : width - gap,
    y: BASELINE_Y,
    textAnchor: side === 'right' ? 'start' : 'end',
    fontFamily: 'Inter',
    fontSize: CAPTION_FONT_SIZE,
    fontWeight: '600',
  } as const;
  return (
    <Svg width={width} height={height}>
      <Text {...textProps} stroke={colors.mapLand} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </Svg>
  );
});
