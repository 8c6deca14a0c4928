import './preview.css';

import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';

import { registerApp } from '@/app';
import { createApiClient } from '@/shared/api';
import { createFirebaseAuthService } from '@/shared/firebase';

import { version } from '../../package.json';
import {
  FIREBASE_OPTIONS,
  getApiEmulatorUrl,
  getAuthEmulatorUrl,
  LOOPBACK_HOST,
} from '../emulators/addresses';
import { registerFonts } from './fonts';
import { PreviewMapView } from './map';
import {
  consoleCrashReporter,
  downloadFile,
  fixedLocation,
  subscribeToConnectivity,
} from './standIns';

const firebaseAuth = initializeAuth(initializeApp(FIREBASE_OPTIONS), {
  persistence: browserLocalPersistence,
});
connectAuthEmulator(firebaseAuth, getAuthEmulatorUrl(LOOPBACK_HOST), { disableWarnings: true });
const auth = createFirebaseAuthService(firebaseAuth);

registerFonts();
registerApp({
  api: createApiClient({ baseUrl: getApiEmulatorUrl(LOOPBACK_HOST), getIdToken: auth.getIdToken }),
  auth,
  location: fixedLocation,
  crashReporter: consoleCrashReporter,
  MapView: PreviewMapView,
  shareFile: downloadFile,
  subscribeToConnectivity,
  appVersion: version,
});
