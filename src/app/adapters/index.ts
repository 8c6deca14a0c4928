export { readConfiguration } from './configuration';
export { createFirebaseAuth } from './firebaseAuth';
export { createNativeDependencies } from './nativeDependencies';
export { createSentryReporter } from './sentry';
