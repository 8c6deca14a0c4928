import { postJson, postText } from '../support/requests';
import { createAccountUser, createAnonymousUser } from '../support/users';
import { LAZISE, REQUEST_BODIES, VERONA, WEATHER_POINT } from './requestBodies';

let guest;

beforeAll(async () => {
  guest = await createAnonymousUser();
});

function postAsGuest(path, overrides = {}) {
  return postJson(path, { ...REQUEST_BODIES[path], ...overrides }, guest);
}

function createInvalidResponse(messagePart) {
  const error = { code: 'invalidRequest', message: expect.stringContaining(messagePart) };
  return { status: 400, body: { error } };
}

it.each([
  ['/geocode', [{ label: 'Lazise', secondaryLabel: 'Veneto', ...LAZISE }]],
  ['/reverseGeocode', { label: 'Verona' }],
  ['/route', [{ distanceM: expect.closeTo(21_100, -2), legs: [{ polyline: expect.any(String) }] }]],
  ['/elevation', [59]],
  ['/weather', [{ tempC: 12, windKmh: 6, windDirDeg: 340 }]],
  ['/chargers', [{ id: 'demo-lazise', connectors: ['household', 'type2'] }]],
])('%s answers a guest', async (path, body) => {
  expect(await postAsGuest(path)).toMatchObject({ status: 200, body });
});

it('/reverseGeocode answers null when no place is nearby', async () => {
  const response = await postAsGuest('/reverseGeocode', { lat: 0, lng: 0 });

  expect(response).toEqual({ status: 200, body: null });
});

describe.each([
  ['/geocode', 'query', 200, (size) => 'a'.repeat(size)],
  ['/route', 'waypoints', 16, (size) => Array(size).fill(VERONA)],
  ['/weather', 'points', 500, (size) => Array(size).fill(WEATHER_POINT)],
  ['/elevation', 'points', 65_000, (size) => Array(size).fill(VERONA)],
  ['/chargers', 'withinM', 5000, (size) => size],
])('the limit of %s on %s, %d,', (path, field, limit, createValue) => {
  it('is accepted', async () => {
    const response = await postAsGuest(path, { [field]: createValue(limit) });

    expect(response.status).toBe(200);
  });

  it('cannot be exceeded', async () => {
    const response = await postAsGuest(path, { [field]: createValue(limit + 1) });

    expect(response).toEqual(createInvalidResponse(`body.${field}`));
  });
});

it('/sync answers 400 to more than 200 records', async () => {
  const records = Array(201).fill({ collection: 'vehicles', record: {} });

  const response = await postJson(
    '/sync',
    { lastSyncAt: null, records },
    await createAccountUser()
  );

  expect(response).toEqual(createInvalidResponse('body.records'));
});

it('answers 400 to a body over 5 MB', async () => {
  const response = await postAsGuest('/geocode', { padding: 'a'.repeat(5_000_000) });

  expect(response).toEqual(createInvalidResponse('at most 5000000 bytes'));
});

it.each([
  ['/geocode', { query: '   ' }, 'body.query'],
  ['/geocode', { language: 'pt' }, 'body.language'],
  ['/reverseGeocode', { lat: '45.4' }, 'body.lat'],
  ['/route', { waypoints: [VERONA] }, 'body.waypoints'],
  ['/route', { waypoints: [VERONA, { lat: 91, lng: 11 }] }, 'body.waypoints[1].lat'],
  ['/route', { topSpeedKmh: 19 }, 'body.topSpeedKmh'],
  ['/elevation', { points: [] }, 'body.points'],
  ['/weather', { points: [{ ...VERONA, forecastAt: 'tomorrow' }] }, 'body.points[0].forecastAt'],
  ['/chargers', { polyline: '' }, 'body.polyline'],
])('%s answers %j with 400, naming %s', async (path, overrides, fieldPath) => {
  expect(await postAsGuest(path, overrides)).toEqual(createInvalidResponse(fieldPath));
});

it('answers 400 to malformed JSON', async () => {
  const response = await postText('/geocode', '{"query":', guest);

  expect(response.status).toBe(400);
});

it('answers 400 to an unknown path', async () => {
  expect(await postAsGuest('/routes')).toEqual(createInvalidResponse('/routes is not an endpoint'));
});

it.each([
  ['noRoadNearby', { lat: 45, lng: 13 }],
  ['routeTooLong', { lat: 52.52, lng: 13.4 }],
])('/route answers 422 %s with the index of the leg', async (code, destination) => {
  const response = await postAsGuest('/route', { waypoints: [VERONA, LAZISE, destination] });

  expect(response).toMatchObject({ status: 422, body: { error: { code, legIndex: 1 } } });
});
