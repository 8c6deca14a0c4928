import { registerApp } from '@/app';
import {
  createFirebaseAuth,
  createNativeDependencies,
  createSentryReporter,
  readConfiguration,
} from '@/app/adapters';

const { API_URL, FIREBASE_API_KEY, FIREBASE_PROJECT_ID, SENTRY_DSN } = readConfiguration();

const crashReporter = createSentryReporter(SENTRY_DSN);
const firebaseAuth = createFirebaseAuth({
  apiKey: FIREBASE_API_KEY,
  projectId: FIREBASE_PROJECT_ID,
});

registerApp(createNativeDependencies({ apiUrl: API_URL, firebaseAuth, crashReporter }));
