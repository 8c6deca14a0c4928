import { useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { ChartScale } from './chartScale';
import { setCursorDistanceM } from './cursorStore';

const SCRUB_THRESHOLD_X = 6;
const SCROLL_THRESHOLD_Y = 8;
const LONG_PRESS_DURATION_MS = 300;

function createCursorPan({ getDistanceM }: ChartScale): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .onStart(({ x }) => setCursorDistanceM(getDistanceM(x)))
    .onUpdate(({ x }) => setCursorDistanceM(getDistanceM(x)))
    .onEnd(() => setCursorDistanceM(null));
}

/** A horizontal drag or a long press moves the cursor. A vertical drag scrolls the sheet. */
export function useScrubGesture(scale: ChartScale): ComposedGesture {
  // A gesture that is active when the chart unmounts gets no end event.
  useEffect(() => () => setCursorDistanceM(null), []);

  return useMemo(
    () =>
      Gesture.Race(
        createCursorPan(scale)
          .activeOffsetX([-SCRUB_THRESHOLD_X, SCRUB_THRESHOLD_X])
          .failOffsetY([-SCROLL_THRESHOLD_Y, SCROLL_THRESHOLD_Y])
          .withTestId('chart-scrub'),
        createCursorPan(scale).activateAfterLongPress(LONG_PRESS_DURATION_MS)
      ),
    [scale]
  );
}
