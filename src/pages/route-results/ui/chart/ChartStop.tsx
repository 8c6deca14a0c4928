import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { STATUS_STYLES } from '@/entities/route';
import { useColors } from '@/shared/theme';

import type { StopMarker } from '../../model/batteryGeometry';

/** Relative to the centre of the marker. */
const BOLT_PATH_DATA = 'm0.6 -5.2l-3.4 6.2h2.2v4.2l3.4 -6.2h-2.2z';

export function ChartStop({ marker }: { marker: StopMarker }): ReactElement {
  const colors = useColors();
  const { x, arrivalY, departureY, status } = marker;

  if (departureY === null) {
    const stroke = colors[STATUS_STYLES[status].lineColor];
    return (
      <Circle cx={x} cy={arrivalY} r={4} fill={colors.surface} stroke={stroke} strokeWidth={2.25} />
    );
  }
  return (
    <>
      <Path
        d={`M${x} ${arrivalY}V${departureY}`}
        stroke={colors.successGraphic}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Circle cx={x} cy={departureY} r={8} fill={colors.successGraphic} />
      <Path d={`M${x} ${departureY}${BOLT_PATH_DATA}`} fill={colors.surface} />
    </>
  );
}
