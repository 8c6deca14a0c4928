import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { createApi } from '../../functions/src/api';
import { selectProviders } from './providerSelection';

const firebaseApp = initializeApp();

export const api = onRequest(
  createApi({
    ...selectProviders(process.env),
    auth: getAuth(firebaseApp),
    firestore: getFirestore(firebaseApp),
  })
);
