import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 20;

interface Tap {
  target: GestureResponderEvent['target'];
  pageX: number;
  pageY: number;
  timeMs: number;
}

/** Shared by all guards, because the first tap can open or close an `Overlay`. */
let previousTap: Tap | null = null;

function getTap({ target, timeStamp, nativeEvent }: GestureResponderEvent): Tap {
  const { pageX, pageY } = nativeEvent.changedTouches[0] ?? nativeEvent;
  return { target, pageX, pageY, timeMs: timeStamp };
}

function recordTap(event: GestureResponderEvent): void {
  previousTap = getTap(event);
}

function isSecondTapOnNewTarget(event: GestureResponderEvent): boolean {
  const tap = getTap(event);
  return (
    previousTap !== null &&
    tap.target !== previousTap.target &&
    tap.timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

/** Absorbs the second tap of a double tap if the first put another control under the finger. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      className="flex-1"
      onTouchEnd={recordTap}
      onStartShouldSetResponderCapture={isSecondTapOnNewTarget}
      onResponderRelease={(event) => event.preventDefault()}
    >
      {children}
    </View>
  );
}
