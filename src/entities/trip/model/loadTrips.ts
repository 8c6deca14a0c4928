import { loadDraft } from './draftStore';
import { tripCollection } from './savedTrips';

/** Loads the saved trips without their cached results, and the draft with its results. */
export async function loadTrips(): Promise<void> {
  await Promise.all([tripCollection.load(), loadDraft()]);
}
