import { Fragment, memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useFormatter } from '@/entities/preferences';
import { getCompactFractionDigits } from '@/entities/route';
import { useColors } from '@/shared/theme';

import { CHART_HEIGHT, type ChartScale } from '../../model/chartScale';
import { ChartLabel } from './ChartLabel';

const GRID_LEVELS_PCT = [0, 50, 100];
/** A grid label that is closer than this to the reserve would crowd the reserve's label. */
const MIN_LABEL_SPACING_PCT = 16;
const BASELINE_OFFSET = 4;
const DISTANCE_LABEL_Y = CHART_HEIGHT - 2;

interface ChartAxesProps {
  scale: ChartScale;
  distanceM: number;
  reservePct: number;
}

export const ChartAxes = memo(function ChartAxes({
  scale: { width, plotWidth, getY },
  distanceM,
  reservePct,
}: ChartAxesProps): ReactElement {
  const { formatDistance, formatPercent } = useFormatter();
  const colors = useColors();
  const midpoint = formatDistance(distanceM / 2, getCompactFractionDigits(distanceM / 2));
  const end = formatDistance(distanceM, getCompactFractionDigits(distanceM));

  return (
    <>
      {GRID_LEVELS_PCT.map((levelPct) => (
        <Fragment key={levelPct}>
          <Path d={`M0 ${getY(levelPct)}H${plotWidth}`} stroke={colors.border} />
          {Math.abs(levelPct - reservePct) >= MIN_LABEL_SPACING_PCT && (
            <ChartLabel
              x={width}
              y={getY(levelPct) + BASELINE_OFFSET}
              anchor="end"
              text={formatPercent(levelPct).text}
            />
          )}
        </Fragment>
      ))}
      <Path
        d={`M0 ${getY(reservePct)}H${plotWidth}`}
        stroke={colors.warningGraphic}
        strokeWidth={1.25}
        strokeDasharray="4 3"
      />
      <ChartLabel
        x={width}
        y={getY(reservePct) + BASELINE_OFFSET}
        anchor="end"
        color="warning"
        text={formatPercent(reservePct).text}
      />
      <ChartLabel x={0} y={DISTANCE_LABEL_Y} anchor="start" text="0" />
      <ChartLabel x={plotWidth / 2} y={DISTANCE_LABEL_Y} anchor="middle" text={midpoint.value} />
      <ChartLabel x={plotWidth} y={DISTANCE_LABEL_Y} anchor="end" text={end.text} />
    </>
  );
});
