import { createApiClient } from '@/shared/api';

import { API_URL } from '../support/requests';
import { createAnonymousUser } from '../support/users';

const VERONA = { lat: 45.4384, lng: 10.9916 };
const POINT_WITHOUT_ROAD = { lat: 45, lng: 11.5 };

function createClient(options = {}) {
  const getIdToken = async () => (await createAnonymousUser()).idToken;
  return createApiClient({ baseUrl: API_URL, getIdToken, timeoutMs: 60_000, ...options });
}

it('resolves to the parsed response', async () => {
  const places = await createClient().searchPlaces({ query: 'lazise', language: 'en' });

  expect(places).toMatchObject([{ label: 'Lazise' }]);
});

it('rejects with the code and the indexes of an error response', async () => {
  const routes = createClient().fetchRoutes({
    waypoints: [VERONA, POINT_WITHOUT_ROAD],
    avoidHighways: true,
    alternatives: false,
    topSpeedKmh: 45,
  });

  await expect(routes).rejects.toMatchObject({
    code: 'noRoadNearby',
    legIndex: 0,
    waypointIndex: 1,
  });
});

it('counts the wait for the token towards the timeout', async () => {
  const client = createClient({ getIdToken: () => new Promise(() => undefined), timeoutMs: 1 });

  await expect(client.fetchElevations({ points: [VERONA] })).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('rejects with networkError when the token cannot be fetched', async () => {
  const client = createClient({ getIdToken: () => Promise.reject(new Error('fetch failed')) });

  await expect(client.fetchElevations({ points: [VERONA] })).rejects.toMatchObject({
    code: 'networkError',
  });
});

it('repeats a refused request with a refreshed token', async () => {
  const { idToken } = await createAnonymousUser();
  const getIdToken = async ({ forceRefresh }) => (forceRefresh ? idToken : 'expired-token');

  const places = await createClient({ getIdToken }).searchPlaces({
    query: 'lazise',
    language: 'en',
  });

  expect(places).toMatchObject([{ label: 'Lazise' }]);
});
