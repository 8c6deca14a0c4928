import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';

import { createApiClient } from '@/shared/api';
import { createFirebaseAuthService } from '@/shared/firebase';

import {
  FIREBASE_OPTIONS,
  getAuthEmulatorUrl,
  LOOPBACK_HOST,
} from '../../../dev/emulators/addresses';
import { adminAuth } from '../support/admin';
import { API_URL } from '../support/requests';
import { createAccountUser } from '../support/users';

function createService(timeoutMs = 60_000) {
  // The SDK keeps a session for each app name, even after deleteApp.
  const auth = getAuth(initializeApp(FIREBASE_OPTIONS, randomUUID()));
  connectAuthEmulator(auth, getAuthEmulatorUrl(LOOPBACK_HOST), { disableWarnings: true });
  return createFirebaseAuthService(auth, timeoutMs);
}

async function getTokenClaims(service) {
  return adminAuth.verifyIdToken(await service.getIdToken());
}

afterEach(() => Promise.all(getApps().map(deleteApp)));

it('gives a guest an anonymous token', async () => {
  const claims = await getTokenClaims(createService());

  expect(claims.firebase.sign_in_provider).toBe('anonymous');
});

it('starts one anonymous session for concurrent requests', async () => {
  const service = createService();

  const [firstClaims, secondClaims] = await Promise.all([
    getTokenClaims(service),
    getTokenClaims(service),
  ]);

  expect(secondClaims.uid).toBe(firstClaims.uid);
});

it('keeps the account when an anonymous sign-in overlaps its sign-in', async () => {
  const account = await createAccountUser();
  const service = createService();

  await Promise.all([service.getIdToken(), service.signIn(account)]);

  expect(await getTokenClaims(service)).toMatchObject({ uid: account.uid });
});

it('refuses a token for a userId that is not signed in', async () => {
  const service = createService();
  await service.signIn(await createAccountUser());

  await expect(service.getIdToken({ userId: 'other-user' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it('stays a guest when the sign-in response arrives after the timeout', async () => {
  const service = createService(1);

  await Promise.allSettled([service.signIn(await createAccountUser())]);

  expect((await getTokenClaims(service)).firebase.sign_in_provider).toBe('anonymous');
});

it('accepts a password reset for an unknown address', async () => {
  await expect(
    createService().sendPasswordReset('unknown@example.com', 'de')
  ).resolves.toBeUndefined();
});

it('deletes the user after reauthentication', async () => {
  const account = await createAccountUser();
  const service = createService();
  await service.signIn(account);

  await service.reauthenticate(account.password);
  await service.deleteAccount();

  await expect(adminAuth.getUser(account.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it.each([
  ['disabled', (uid) => adminAuth.updateUser(uid, { disabled: true })],
  ['deleted', (uid) => adminAuth.deleteUser(uid)],
])('ends the session when /sync refuses the token of a %s user', async (_state, revokeAccess) => {
  const account = await createAccountUser();
  const service = createService();
  const { getIdToken } = service;
  const client = createApiClient({ baseUrl: API_URL, getIdToken, timeoutMs: 60_000 });
  await service.signIn(account);
  await revokeAccess(account.uid);

  const response = client.syncRecords(account.uid, { lastSyncAt: null, records: [] });

  await expect(response).rejects.toMatchObject({ code: 'unauthenticated' });
  expect((await getTokenClaims(service)).firebase.sign_in_provider).toBe('anonymous');
});
