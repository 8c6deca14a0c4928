import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { ScooterShape } from '@/entities/vehicle';

import { ILLUSTRATION_COLORS } from './illustrationColors';

const { sun, road, brand, dark, light } = ILLUSTRATION_COLORS;

/** The landscape stretches to the screen's width, while the scooter keeps its proportions. */
export function RideScene(): ReactElement {
  return (
    <View aria-hidden className="max-h-[210px] flex-1">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 18 390 210"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M0 120 70 56l44 40 52-62 78 84 52-46 94 78v90H0Z" fill={light} opacity={0.14} />
        <Path
          d="M0 160C70 120 130 130 200 150S330 130 390 122V240H0Z"
          fill={light}
          opacity={0.18}
        />
        <Rect y={186} width={390} height={80} fill={road} />
        <Path d="M0 206H390" stroke={light} opacity={0.5} strokeWidth={3} strokeDasharray="22 18" />
      </Svg>
      <Svg
        width="100%"
        height="100%"
        viewBox="26 18 320 210"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={318} cy={52} r={26} fill={sun} />
        <Path
          d="M40 140h44M56 156h34M30 172h52"
          stroke={light}
          opacity={0.6}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <G transform="translate(98 58)">
          <ScooterShape bodyColor={light} trimColor={dark} accentColor={brand} />
        </G>
      </Svg>
    </View>
  );
}
