import { type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  type Auth,
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';

import type { CrashReporter } from '@/shared/dependencies';

import { secureStorage } from './secureStorage';

// The package's types describe its browser build, which lacks this function.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof secureStorage): Persistence;
}

/** Returns an `Auth` that keeps its session, and so the ID token, in SecureStore. */
export function createFirebaseAuth(options: FirebaseOptions, crashReporter: CrashReporter): Auth {
  // After a rejected read, Auth would never initialise, and every request would wait for it.
  async function readSession(key: string): Promise<string | null> {
    try {
      return await secureStorage.getItem(key);
    } catch (error) {
      crashReporter.reportError(error);
      return null;
    }
  }

  return initializeAuth(initializeApp(options), {
    persistence: getReactNativePersistence({ ...secureStorage, getItem: readSession }),
  });
}
