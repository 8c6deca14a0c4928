import { postJson, postText } from '../support/requests';
import { startInProcessApi } from './inProcessApi';

/** Reads the token as the uid. This avoids 600 calls to the Auth emulator. */
const auth = { verifyIdToken: async (idToken) => ({ uid: idToken }) };

let apiUrl;
const statuses = [];

function postGeocodeRequest(uid) {
  return postJson('/geocode', { query: 'Lazise' }, { apiUrl, idToken: uid });
}

beforeAll(async () => {
  // With a constant clock, the 60 s window cannot expire on a slow machine.
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  apiUrl = await startInProcessApi({ auth });
  while (statuses.length < 600) statuses.push((await postGeocodeRequest('looping-user')).status);
});

it('accepts 600 requests of one user in a minute', () => {
  expect(new Set(statuses)).toEqual(new Set([200]));
});

it('answers the next request of that user with 429', async () => {
  const response = await postGeocodeRequest('looping-user');

  expect(response).toMatchObject({ status: 429, body: { error: { code: 'rateLimited' } } });
});

it('tells that user how many seconds to wait', async () => {
  const response = await postText('/geocode', '{}', { apiUrl, idToken: 'looping-user' });

  expect(response.headers.get('Retry-After')).toBe('60');
});

it('still answers another user at the same address', async () => {
  expect(await postGeocodeRequest('other-user')).toMatchObject({ status: 200 });
});
