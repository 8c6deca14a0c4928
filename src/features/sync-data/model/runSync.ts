import { ApiError } from '@arrivolt/core';

import { type AccountLink, hasAccountConflict } from './accountLink';
import { linkAccount, pauseAccount } from './accountTransitions';
import { applyResponse } from './applyResponse';
import { backdatePreferences, countEntries } from './localData';
import { isCurrentSession, saveLink, type SyncContext, type SyncSession } from './syncContext';
import { selectUploadBatch } from './uploadBatch';

/** Repeats the request until the queue and the server's pages are exhausted, or `session` ends. */
async function exchangeRecords(
  context: SyncContext,
  session: SyncSession,
  link: AccountLink
): Promise<void> {
  const { collections } = context;
  const { api, userId, reportError } = session;
  let { lastSyncAt } = link;
  let isComplete = false;

  while (!isComplete && isCurrentSession(context, session)) {
    const uploads = selectUploadBatch(collections);
    const response = await api.syncRecords(userId, { lastSyncAt, records: uploads });
    if (!isCurrentSession(context, session)) return;

    // The records are persisted before the cursor, so an interruption only repeats a page.
    await applyResponse(collections, { uploads, response, reportError });
    lastSyncAt = response.lastSyncAt;
    isComplete = !response.hasMore && countEntries(collections, 'queued') === 0;
    const syncedAt = isComplete ? new Date().toISOString() : link.syncedAt;
    await saveLink(context, { ...link, lastSyncAt, syncedAt });
  }
}

/** Sends nothing while sync is paused or the local data belongs to another account. */
export async function runSync(context: SyncContext, session: SyncSession): Promise<void> {
  const { collections, store } = context;
  const currentLink = store.getState().link;
  if (currentLink?.isPaused || hasAccountConflict(session.userId, currentLink, collections)) return;

  const link = currentLink ?? (await linkAccount(context, session.userId));
  if (link.lastSyncAt === null) await backdatePreferences(collections);
  try {
    await exchangeRecords(context, session, link);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'cloudDataDeleted')) throw error;
    await pauseAccount(context, session.userId);
  }
}
