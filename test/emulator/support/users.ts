import { randomUUID } from 'node:crypto';

import { getAuthEmulatorUrl, LOOPBACK_HOST } from '../../../dev/emulators/addresses';

const AUTH_API_URL = `${getAuthEmulatorUrl(LOOPBACK_HOST)}/identitytoolkit.googleapis.com/v1`;

export interface TestUser {
  uid: string;
  idToken: string;
}

async function createUser(credentials: object): Promise<TestUser> {
  const response = await fetch(`${AUTH_API_URL}/accounts:signUp?key=emulator`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...credentials, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`accounts:signUp responded with HTTP ${response.status}`);

  const { localId, idToken } = await response.json();
  return { uid: localId, idToken };
}

export async function createAccountUser(email = `${randomUUID()}@example.com`) {
  const credentials = { email, password: randomUUID() };
  return { ...(await createUser(credentials)), ...credentials };
}

export function createAnonymousUser() {
  return createUser({});
}
