import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { LogBox } from 'react-native';

import { registerApp } from '@/app';
import { createFirebaseAuth, createNativeDependencies } from '@/app/adapters';

import { consoleCrashReporter as crashReporter } from '../consoleCrashReporter';
import { FIREBASE_OPTIONS, getApiEmulatorUrl, getAuthEmulatorUrl } from '../emulators/addresses';

// react-native-draggable-flatlist causes this warning when its data first changes.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

const metroAddress = Constants.expoConfig?.hostUri;
if (!metroAddress) throw new Error('expoConfig.hostUri is not set: load this entry from Metro');
const emulatorHost = new URL(`http://${metroAddress}`).hostname;

const firebaseAuth = createFirebaseAuth(FIREBASE_OPTIONS);
connectAuthEmulator(firebaseAuth, getAuthEmulatorUrl(emulatorHost), { disableWarnings: true });

registerApp(
  createNativeDependencies({ apiUrl: getApiEmulatorUrl(emulatorHost), firebaseAuth, crashReporter })
);
