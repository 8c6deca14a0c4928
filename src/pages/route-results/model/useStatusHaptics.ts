import type { RouteStatus } from '@arrivolt/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';

const FEEDBACK_TYPES: Record<RouteStatus, NotificationFeedbackType> = {
  ok: NotificationFeedbackType.Success,
  belowReserve: NotificationFeedbackType.Warning,
  unreachable: NotificationFeedbackType.Error,
};

/** Plays a haptic each time that `status` changes, but not on mount. */
export function useStatusHaptics(status: RouteStatus): void {
  const previousStatus = useRef(status);

  useEffect(() => {
    if (status === previousStatus.current) return;
    previousStatus.current = status;
    void notificationAsync(FEEDBACK_TYPES[status]);
  }, [status]);
}
