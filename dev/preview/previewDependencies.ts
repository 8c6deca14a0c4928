import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';

import { createApiClient } from '@/shared/api';
import type { AppDependencies } from '@/shared/dependencies';
import { createFirebaseAuthService } from '@/shared/firebase';

import { version } from '../../package.json';
import { consoleCrashReporter } from '../consoleCrashReporter';
import {
  FIREBASE_OPTIONS,
  getApiEmulatorUrl,
  getAuthEmulatorUrl,
  LOOPBACK_HOST,
} from '../emulators/addresses';
import { PreviewMapView } from './map';
import { downloadFile, fixedLocation, subscribeToConnectivity } from './standIns';

export function createPreviewDependencies(): AppDependencies {
  const firebaseAuth = initializeAuth(initializeApp(FIREBASE_OPTIONS), {
    persistence: browserLocalPersistence,
  });
  connectAuthEmulator(firebaseAuth, getAuthEmulatorUrl(LOOPBACK_HOST), { disableWarnings: true });
  const auth = createFirebaseAuthService(firebaseAuth);
  return {
    api: createApiClient({
      baseUrl: getApiEmulatorUrl(LOOPBACK_HOST),
      getIdToken: auth.getIdToken,
    }),
    auth,
    location: fixedLocation,
    crashReporter: consoleCrashReporter,
    MapView: PreviewMapView,
    shareFile: downloadFile,
    subscribeToConnectivity,
    appVersion: version,
  };
}
