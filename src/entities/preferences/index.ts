export { loadPreferences } from './model/loadPreferences';
export { completeOnboarding, useIsOnboarded } from './model/onboarding';
export {
  getPreferences,
  preferencesCollection,
  updatePreferences,
  usePreferences,
} from './model/preferencesStore';
export { useFormatter } from './model/useFormatter';
