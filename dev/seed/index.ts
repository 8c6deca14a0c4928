import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';

import { createApiClient } from '@/shared/api';

import {
  FIREBASE_OPTIONS,
  getApiEmulatorUrl,
  getAuthEmulatorUrl,
  LOOPBACK_HOST,
} from '../emulators/addresses';
import { createDemoRecords, DEMO_CREDENTIALS } from './demoAccount';

async function seedDemoAccount(): Promise<void> {
  const { email, password } = DEMO_CREDENTIALS;
  const app = initializeApp(FIREBASE_OPTIONS);
  const auth = getAuth(app);
  connectAuthEmulator(auth, getAuthEmulatorUrl(LOOPBACK_HOST), { disableWarnings: true });

  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  const api = createApiClient({
    baseUrl: getApiEmulatorUrl(LOOPBACK_HOST),
    getIdToken: () => user.getIdToken(),
    timeoutMs: 120_000,
  });
  await api.syncRecords(user.uid, {
    lastSyncAt: null,
    records: createDemoRecords(new Date().toISOString()),
  });
  await deleteApp(app);

  console.log(`
  Test login   ${email} / ${password} (Settings → Account)
  Trip to try  Verona → Lazise → Riva del Garda
`);
}

void seedDemoAccount();
