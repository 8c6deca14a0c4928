import { loadOnboardingState } from './onboarding';
import { preferencesCollection } from './preferencesStore';

export async function loadPreferences(): Promise<void> {
  await Promise.all([preferencesCollection.load(), loadOnboardingState()]);
}
