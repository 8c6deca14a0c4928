import { type AccountLink, createAccountLink, hasAccountConflict } from './accountLink';
import { purgeTombstones, purgeVehiclesAndTrips, queueAllEntries } from './localData';
import { saveLink, type SyncContext } from './syncContext';

/** `merge` adds the local data to the account; `replace` discards it. */
export type ConflictResolution = 'merge' | 'replace';

/** The link is saved last, so an interrupted transition starts again after a restart. */
export async function linkAccount(context: SyncContext, userId: string): Promise<AccountLink> {
  // A deletion made outside this account must not delete the account's record of the same id.
  await purgeTombstones(context.collections);
  await queueAllEntries(context.collections);
  const link = createAccountLink(userId);
  await saveLink(context, link);
  return link;
}

export async function unlinkAccount(context: SyncContext, userId: string): Promise<void> {
  if (context.store.getState().link?.userId !== userId) return;
  await queueAllEntries(context.collections);
  await saveLink(context, null);
}

export async function switchAccount(
  context: SyncContext,
  userId: string,
  resolution: ConflictResolution
): Promise<void> {
  const { link } = context.store.getState();
  if (!hasAccountConflict(userId, link, context.collections)) return;

  if (resolution === 'replace') {
    // After an interruption, the old cursor would skip the purged records of the old account.
    if (link) await saveLink(context, { ...link, lastSyncAt: null });
    await purgeVehiclesAndTrips(context.collections);
  }
  await linkAccount(context, userId);
}

/** Leaves the local data of another account as it is. */
export async function pauseAccount(context: SyncContext, userId: string): Promise<void> {
  const { link } = context.store.getState();
  if (hasAccountConflict(userId, link, context.collections)) return;
  await saveLink(context, { ...(link ?? createAccountLink(userId)), isPaused: true });
}

export async function resumeAccount(context: SyncContext, userId: string): Promise<void> {
  const { link } = context.store.getState();
  if (link?.userId !== userId || !link.isPaused) return;
  await queueAllEntries(context.collections);
  await saveLink(context, { ...link, lastSyncAt: null, isPaused: false });
}
