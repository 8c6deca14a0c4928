import { debounce } from 'es-toolkit/function/debounce';
import { create } from 'zustand';

import { createStoredValue } from '@/shared/storage';

import { EMPTY_DRAFT, removeExpiredValues, type TripDraft, tripDraftSchema } from './tripDraft';
import { type TripResults, tripResultsSchema } from './tripResults';

interface DraftState {
  draft: TripDraft;
  results: TripResults | null;
  /** Increases when the stops are reordered or the draft is replaced. */
  generation: number;
}

/** Longer than the interval between the events of a slider drag. */
const WRITE_DELAY_MS = 500;

const storedDraft = createStoredValue({ key: 'draft', version: 1, schema: tripDraftSchema });
const storedResults = createStoredValue({
  key: 'draftResults',
  version: 1,
  schema: tripResultsSchema,
});

const useDraftStore = create<DraftState>(() => ({
  draft: EMPTY_DRAFT,
  results: null,
  generation: 0,
}));

const scheduleWrite = debounce(({ draft, results }: DraftState) => {
  void storedDraft.write(draft);
  void (results ? storedResults.write(tripResultsSchema.encode(results)) : storedResults.remove());
}, WRITE_DELAY_MS);

/** Writes the pending changes now. The system can end a background app without notice. */
export const flushDraft = scheduleWrite.flush;

export async function loadDraft(): Promise<void> {
  scheduleWrite.cancel();
  const [draft, results] = await Promise.all([storedDraft.read(), storedResults.read()]);
  useDraftStore.setState({ draft: removeExpiredValues(draft ?? EMPTY_DRAFT), results });
}

export function getDraft(): TripDraft {
  return useDraftStore.getState().draft;
}

export function useDraft(): TripDraft {
  return useDraftStore((state) => state.draft);
}

/** Unlike `useDraft`, this does not render its component on every step of a slider. */
export function useDraftField<Key extends keyof TripDraft>(key: Key): TripDraft[Key] {
  return useDraftStore((state) => state.draft[key]);
}

export function getResults(): TripResults | null {
  return useDraftStore.getState().results;
}

export function useResults(): TripResults | null {
  return useDraftStore((state) => state.results);
}

export function updateDraft(patch: Partial<TripDraft>, results = getResults()): void {
  useDraftStore.setState({ draft: { ...getDraft(), ...patch }, results });
  scheduleWrite(useDraftStore.getState());
}

/** Unlike `updateDraft`, this notifies the listeners of `subscribeToDraftReplacement`. */
export function replaceDraft(draft: TripDraft, results: TripResults | null = null): void {
  useDraftStore.setState(({ generation }) => ({ draft, results, generation: generation + 1 }));
  scheduleWrite(useDraftStore.getState());
}

/** `listener` runs after a reorder, after a saved trip opens and after a new trip starts. */
export function subscribeToDraftReplacement(listener: () => void): void {
  useDraftStore.subscribe((state, previousState) => {
    if (state.generation !== previousState.generation) listener();
  });
}
