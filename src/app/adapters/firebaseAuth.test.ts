import { deleteApp, getApp } from 'firebase/app';
import { signInAnonymously } from 'firebase/auth';

import fakeSecureStore from '../../../test/fakes/fakeSecureStore';
import { createFirebaseAuth } from './firebaseAuth';

jest.mock('expo-secure-store/build/ExpoSecureStore', () =>
  jest.requireActual('../../../test/fakes/fakeSecureStore')
);

/** Answers both the sign-up request and the account lookup. */
const AUTH_RESPONSE = {
  localId: 'user-1',
  idToken: 'id-token',
  refreshToken: 'refresh-token',
  expiresIn: '3600',
  users: [{ localId: 'user-1' }],
};

async function startAuth() {
  const auth = createFirebaseAuth({ apiKey: 'api-key', projectId: 'demo-arrivolt' });
  await auth.authStateReady();
  return auth;
}

beforeEach(() => {
  globalThis.fetch = async () => ({ ok: true, json: async () => AUTH_RESPONSE });
});

afterEach(async () => {
  await deleteApp(getApp());
  jest.restoreAllMocks();
  fakeSecureStore.items.clear();
});

it('stores the ID token in SecureStore', async () => {
  await signInAnonymously(await startAuth());

  expect([...fakeSecureStore.items.values()].join('')).toContain('"accessToken":"id-token"');
});

it('restores the session after a restart', async () => {
  await signInAnonymously(await startAuth());
  await deleteApp(getApp());

  const auth = await startAuth();

  expect(auth.currentUser.uid).toBe('user-1');
});

it('starts signed out when the session cannot be read', async () => {
  jest.spyOn(console, 'warn').mockReturnValue(undefined);
  jest.spyOn(fakeSecureStore, 'getValueWithKeyAsync').mockImplementation(async (key) => {
    if (key.includes('authUser')) throw new Error('Could not decrypt the value');
    return null;
  });

  const auth = await startAuth();

  expect(auth.currentUser).toBeNull();
});

it('stores a new session after the stored one has become undecryptable', async () => {
  const { items } = fakeSecureStore;
  await signInAnonymously(await startAuth());
  await deleteApp(getApp());
  for (const key of items.keys()) items.set(key, 'undecryptable');
  jest.spyOn(console, 'warn').mockReturnValue(undefined);
  jest.spyOn(fakeSecureStore, 'getValueWithKeyAsync').mockImplementation(async (key) => {
    if (items.get(key) === 'undecryptable') throw new Error('Could not decrypt the value');
    return items.get(key) ?? null;
  });

  await signInAnonymously(await startAuth());

  expect([...items.values()].join('')).toContain('"accessToken":"id-token"');
});
