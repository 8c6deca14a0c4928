import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { getResults, moveStop, type WaypointError } from '@/entities/trip';
import { i18n } from '@/shared/i18n';
import { showToast } from '@/shared/ui';

export function showWaypointError(error: WaypointError | null): void {
  if (error === null) return;
  void notificationAsync(NotificationFeedbackType.Error);
  showToast(i18n.t(`planning.waypointError.${error}`), 'error');
}

/** Moves a stop, and tells the rider why it was rejected or that it cleared the results. */
export function reorderStop(fromIndex: number, toIndex: number): void {
  const hadResults = getResults() !== null;
  showWaypointError(moveStop(fromIndex, toIndex));
  if (hadResults && getResults() === null) showToast(i18n.t('planner.stop.reordered'));
}
