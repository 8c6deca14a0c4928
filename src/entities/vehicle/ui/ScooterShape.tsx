import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

const HEADLIGHT_COLOR = '#FFC94D';

interface ScooterShapeProps {
  bodyColor: string;
  /** Tyres, seat, fork and handlebar. */
  trimColor: string;
  /** Hubs and bolt. */
  accentColor: string;
}

/** An SVG group of 194 × 136 units, for use inside an `Svg`. */
export function ScooterShape({
  bodyColor,
  trimColor,
  accentColor,
}: ScooterShapeProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Circle cx={42} cy={112} r={21} fill={trimColor} />
      <Circle cx={42} cy={112} r={9} fill={accentColor} />
      <Circle cx={160} cy={112} r={21} fill={trimColor} />
      <Circle cx={160} cy={112} r={9} fill={accentColor} />
      <Path d="M160 112 132 24" stroke={trimColor} strokeWidth={6} />
      <Path
        d="M8 102C6 76 24 62 48 62H88C92 76 84 88 92 98H112C126 92 128 66 121 40L136 35C146 50 152 66 152 84 140 90 134 100 131 111H70V104Z"
        fill={bodyColor}
      />
      <Path d="M136 104C138 82 172 76 185 100 170 94 152 96 136 104Z" fill={bodyColor} />
      <Path d="M26 55H86" stroke={trimColor} strokeWidth={13} />
      <Path d="M112 21 134 22" stroke={trimColor} strokeWidth={7} />
      <Path d="M127 19 122 4" stroke={trimColor} strokeWidth={2.5} />
      <Circle cx={121} cy={3} r={4} fill={trimColor} />
      <Path d="M130 15h10a9 9 0 0 1 0 18h-6Z" fill={bodyColor} />
      <Ellipse cx={147} cy={24} rx={3.5} ry={7} fill={HEADLIGHT_COLOR} />
      <Path d="M49 85H44L51 71V79H56L49 93Z" fill={accentColor} />
    </G>
  );
}
