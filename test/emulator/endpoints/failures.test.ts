import * as logger from 'firebase-functions/logger';

import { fakeProviders } from '../../../dev/fakes';
import { injectFaults } from '../../../dev/fakes/faults';
import { createPhotonProvider } from '../../../functions/src/providers/photon';
import { startStubServer } from '../../support/stubServer';
import { postJson } from '../support/requests';
import { createAnonymousUser } from '../support/users';
import { startInProcessApi } from './inProcessApi';
import { VERONA } from './requestBodies';

jest.mock('firebase-functions/logger');

beforeEach(() => {
  jest.clearAllMocks();
});

async function postGeocodeRequest(dependencies) {
  const apiUrl = await startInProcessApi(dependencies);
  const { idToken } = await createAnonymousUser();
  return postJson('/geocode', { query: 'Via Roma 10', locationBias: VERONA }, { apiUrl, idToken });
}

async function throwErrorWithRequest(request) {
  throw new TypeError(`Cannot read ${JSON.stringify(request)}`);
}

it.each([
  ['cloudDataDeleted', 409],
  ['noRoute', 422],
  ['upstreamError', 502],
  ['upstreamTimeout', 504],
])('answers %s with %d', async (code, status) => {
  const providers = injectFaults(fakeProviders, { searchPlaces: { errorCode: code } });

  expect(await postGeocodeRequest(providers)).toMatchObject({ status, body: { error: { code } } });
});

it('answers an unexpected error with 500 and no detail', async () => {
  expect(await postGeocodeRequest({ searchPlaces: throwErrorWithRequest })).toEqual({
    status: 500,
    body: { error: { code: 'internalError', message: 'Unexpected server error' } },
  });
});

it('does not report an unexpected error in token verification as 401', async () => {
  const auth = { verifyIdToken: () => Promise.reject(new Error('socket hang up')) };

  expect(await postGeocodeRequest({ auth })).toMatchObject({ status: 500 });
});

it('logs only the path, engine and status of an engine failure', async () => {
  const photon = await startStubServer(({ query }) => ({ status: 400, body: query }));

  await postGeocodeRequest(createPhotonProvider(photon.url));

  expect(logger.write.mock.calls.flat()).toEqual([
    {
      severity: 'ERROR',
      path: '/geocode',
      code: 'upstreamError',
      message: 'Photon responded with HTTP 400',
    },
  ]);
});

it('logs the stack frames of an unexpected error without the request that it quotes', async () => {
  await postGeocodeRequest({ searchPlaces: throwErrorWithRequest });

  const logText = JSON.stringify(logger.write.mock.calls);
  expect(logText).toContain('throwErrorWithRequest');
  expect(logText).not.toMatch(/Via Roma|45\.4384/);
});
