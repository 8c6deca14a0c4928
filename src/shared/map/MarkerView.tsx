import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { useColors } from '../theme';
import type { MapMarker } from './mapViewProps';
import { getMarkerFrame } from './markerFrame';

type MarkerViewProps = Pick<MapMarker, 'kind' | 'pinText'>;

/** Returns a teardrop with its tip at the origin, whose head is stretched to fill `width`. */
function getPinPath(width: number): string {
  const x = width / 2 - 1;
  const stretch = x - 13;
  return `M0 -1C-5 -7 ${-x} -11 ${-x} -22a13 13 0 0 1 13 -13H${stretch}a13 13 0 0 1 13 13C${x} -11 5 -7 0 -1Z`;
}

function MarkerShape({ kind, pinText }: MarkerViewProps): ReactElement {
  const colors = useColors();
  const outline = { stroke: colors.surface, strokeWidth: 2, strokeLinecap: 'round' } as const;
  switch (kind) {
    case 'origin':
      return (
        <G>
          <Circle r={15} fill={colors.primary} fillOpacity={0.2} />
          <Circle r={7} fill={colors.primary} {...outline} strokeWidth={2.5} />
        </G>
      );
    case 'stop':
      return (
        <G>
          <Path
            d={getPinPath(getMarkerFrame({ kind, pinText }).width)}
            fill={colors.text}
            {...outline}
            strokeLinejoin="round"
          />
          <Text
            y={-17}
            textAnchor="middle"
            fontFamily="Inter"
            fontSize={13}
            fontWeight="700"
            fill={colors.surface}
          >
            {pinText}
          </Text>
        </G>
      );
    case 'charge':
      return (
        <G>
          <Circle r={12} fill={colors.successGraphic} {...outline} />
          <Path d="M1.5 -7.5L-4.5 1.5H-0.5L-1.5 7.5L4.5 -1.5H0.5Z" fill={colors.surface} />
        </G>
      );
    case 'reserve':
      return (
        <G {...outline}>
          <Circle r={8} fill={colors.warningGraphic} />
          <Path d="M0 -3.5V0.2M0 3.4V3.5" />
        </G>
      );
    case 'empty':
      return (
        <G {...outline}>
          <Circle r={8} fill={colors.dangerGraphic} />
          <Path d="M-2.5 -2.5L2.5 2.5M2.5 -2.5L-2.5 2.5" />
        </G>
      );
    case 'cursor':
      return (
        <G>
          <Circle r={11} fill={colors.text} fillOpacity={0.2} />
          <Circle r={6} fill={colors.text} {...outline} strokeWidth={2.5} />
        </G>
      );
  }
}

/** Uses no icon font: the Google map takes a bitmap of the view, possibly before a font loads. */
export const MarkerView = memo(function MarkerView(props: MarkerViewProps): ReactElement {
  const { left, top, width, height } = getMarkerFrame(props);
  return (
    <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
      <MarkerShape {...props} />
    </Svg>
  );
});
