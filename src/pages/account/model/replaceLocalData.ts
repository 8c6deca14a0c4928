import { getPreferences } from '@/entities/preferences';
import { clearRecentPlaces, startNewTrip } from '@/entities/trip';
import { resolveAccountConflict } from '@/features/sync-data';

/** The draft and the recent places do not sync, but they hold the other account's addresses. */
export async function replaceLocalData(): Promise<void> {
  const { defaultReservePct, defaultAvoidMotorways } = getPreferences();
  startNewTrip({ reservePct: defaultReservePct, avoidMotorways: defaultAvoidMotorways });
  await clearRecentPlaces();
  await resolveAccountConflict('replace');
}
