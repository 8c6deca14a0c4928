import Constants from 'expo-constants';
import type { Auth } from 'firebase/auth';

import { createApiClient } from '@/shared/api';
import type { AppDependencies, CrashReporter } from '@/shared/dependencies';
import { createFirebaseAuthService } from '@/shared/firebase';

import { subscribeToConnectivity } from './connectivity';
import { shareFile } from './fileSharing';
import { GoogleMapView } from './google-map/GoogleMapView';
import { locationService } from './location';

interface NativeDependencyOptions {
  apiUrl: string;
  firebaseAuth: Auth;
  crashReporter: CrashReporter;
}

export function createNativeDependencies({
  apiUrl,
  firebaseAuth,
  crashReporter,
}: NativeDependencyOptions): AppDependencies {
  const auth = createFirebaseAuthService(firebaseAuth);
  return {
    api: createApiClient({ baseUrl: apiUrl, getIdToken: auth.getIdToken }),
    auth,
    location: locationService,
    crashReporter,
    MapView: GoogleMapView,
    shareFile,
    subscribeToConnectivity,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
