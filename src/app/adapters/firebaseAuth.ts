import { type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  type Auth,
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';

import { secureStorage } from './secureStorage';

// The package's types describe its browser build, which lacks this function.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof secureStorage): Persistence;
}

/** Returns an `Auth` that keeps its session, and so the ID token, in SecureStore. */
export function createFirebaseAuth(options: FirebaseOptions): Auth {
  return initializeAuth(initializeApp(options), {
    persistence: getReactNativePersistence(secureStorage),
  });
}
