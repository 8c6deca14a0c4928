import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// Without these variables, the Admin SDK would contact Google's servers.
for (const variableName of ['FIREBASE_AUTH_EMULATOR_HOST', 'FIRESTORE_EMULATOR_HOST']) {
  if (!process.env[variableName]) {
    throw new Error(`${variableName} is not set; run this test with firebase emulators:exec`);
  }
}

const adminApp = initializeApp({ projectId: 'demo-arrivolt' }, 'test');

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);
