import { z } from 'zod';
import { create } from 'zustand';

import { createStoredValue } from '@/shared/storage';

import { getPreferences, updatePreferences } from './preferencesStore';

const storedFlag = createStoredValue({ key: 'isOnboarded', version: 1, schema: z.boolean() });

const useOnboardingStore = create(() => ({ isOnboarded: false }));

export async function loadOnboardingState(): Promise<void> {
  useOnboardingStore.setState({ isOnboarded: (await storedFlag.read()) ?? false });
}

export function useIsOnboarded(): boolean {
  return useOnboardingStore((state) => state.isOnboarded);
}

/** Also stores the preselected preferences, which the rider has now confirmed. */
export function completeOnboarding(): void {
  updatePreferences(getPreferences());
  useOnboardingStore.setState({ isOnboarded: true });
  void storedFlag.write(true);
}
