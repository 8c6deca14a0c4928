import express from 'express';

import { fakeProviders } from '../../../dev/fakes';
import { createApi } from '../../../functions/src/api';
import { startServer } from '../../support/stubServer';
import { adminAuth, adminFirestore } from '../support/admin';

/**
 * Serves the function from the test's process, on the Auth and Firestore emulators, and returns its
 * URL. In the Functions emulator, a test could neither replace a provider nor read the log, and
 * each worker process would count requests separately.
 */
export function startInProcessApi(overrides = {}) {
  const api = createApi({
    ...fakeProviders,
    auth: adminAuth,
    firestore: adminFirestore,
    ...overrides,
  });
  return startServer(express().use(express.json(), api));
}
