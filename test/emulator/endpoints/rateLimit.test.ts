import { postJson, postText } from '../support/requests';
import { startInProcessApi } from './inProcessApi';

/** Reads the token as the uid. 600 calls to the Auth emulator could outlast the 60 s window. */
const auth = { verifyIdToken: async (idToken) => ({ uid: idToken }) };

let apiUrl;
const statuses = [];

function searchAs(uid) {
  return postJson('/geocode', { query: 'Lazise' }, { apiUrl, idToken: uid });
}

beforeAll(async () => {
  apiUrl = await startInProcessApi({ auth });
  while (statuses.length < 600) statuses.push((await searchAs('looping-user')).status);
});

it('accepts 600 requests of one user in a minute', () => {
  expect(new Set(statuses)).toEqual(new Set([200]));
});

it('answers the next request of that user with 429', async () => {
  const response = await searchAs('looping-user');

  expect(response).toMatchObject({ status: 429, body: { error: { code: 'rateLimited' } } });
});

it('tells that user how many seconds to wait', async () => {
  const response = await postText('/geocode', '{}', { apiUrl, idToken: 'looping-user' });

  expect(response.headers.get('Retry-After')).toMatch(/^\d{1,2}$/);
});

it('still answers another user at the same address', async () => {
  expect(await searchAs('other-user')).toMatchObject({ status: 200 });
});
