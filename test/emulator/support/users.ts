import { randomUUID } from 'node:crypto';

const AUTH_API_URL = 'http://127.0.0.1:9099/identitytoolkit.googleapis.com/v1';

export interface TestUser {
  uid: string;
  idToken: string;
}

async function signUp(credentials: object): Promise<TestUser> {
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
  return { ...(await signUp(credentials)), ...credentials };
}

export function createAnonymousUser() {
  return signUp({});
}
