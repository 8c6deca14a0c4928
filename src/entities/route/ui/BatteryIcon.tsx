import { getBatteryStatus } from '@arrivolt/core';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/shared/theme';

import { STATUS_STYLES } from '../model/statusStyles';

const FULL_LEVEL_WIDTH = 19;
const MIN_LEVEL_WIDTH = 2;

interface BatteryIconProps {
  batteryPct: number;
  reservePct: number;
}

/** Decorative: the percentage beside it carries the value. */
export function BatteryIcon({ batteryPct, reservePct }: BatteryIconProps): ReactElement {
  const colors = useColors();
  const { levelColor } = STATUS_STYLES[getBatteryStatus(batteryPct, reservePct)];
  const levelWidth = Math.max(MIN_LEVEL_WIDTH, (FULL_LEVEL_WIDTH * batteryPct) / 100);
  return (
    <Svg aria-hidden width={28} height={14}>
      <Rect
        x={0.75}
        y={0.75}
        width={23.5}
        height={12.5}
        rx={3.5}
        fill="none"
        stroke={colors.textDisabled}
        strokeWidth={1.5}
      />
      <Rect x={26} y={4.5} width={2} height={5} rx={1} fill={colors.textDisabled} />
      <Rect x={3} y={3} width={levelWidth} height={8} rx={1.5} fill={colors[levelColor]} />
    </Svg>
  );
}
