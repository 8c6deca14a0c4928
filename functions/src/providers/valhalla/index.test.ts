import { setTimeout } from 'node:timers/promises';

import { decodePolyline } from '@arrivolt/core';

import { startStubServer } from '../../../../test/support/stubServer';
import { createValhallaProvider } from '.';

const [ORIGIN, STOP, DESTINATION] = [49.1, 49.2, 49.3].map((lat) => ({ lat, lng: 8.6 }));

function createRoute({ lengthKm = 1.2, hasHighway = false, ...legFields } = {}) {
  const summary = { length: lengthKm, time: 120, has_highway: hasHighway };
  return { trip: { legs: [{ shape: '_izlhA~rlgdF_{geC~ywl@', summary, ...legFields }] } };
}

function createErrorReply(errorCode) {
  return { status: 400, body: { error_code: errorCode, error: 'Rejected', status_code: 400 } };
}

async function fetchRoutes(responder, overrides = {}) {
  const server = await startStubServer(responder);
  return createValhallaProvider(server.url).fetchRoutes({
    waypoints: [ORIGIN, STOP],
    avoidHighways: false,
    alternatives: true,
    topSpeedKmh: 100,
    ...overrides,
  });
}

async function fetchLeg(legFields) {
  const [route] = await fetchRoutes({ body: createRoute(legFields) });
  return route.legs[0];
}

describe('a leg', () => {
  it('has its length in metres and its time in seconds', async () => {
    expect(await fetchLeg({ lengthKm: 13.745 })).toMatchObject({
      distanceM: 13_745,
      durationS: 120,
    });
  });

  it('has a polyline of precision 5', async () => {
    const leg = await fetchLeg({ shape: '_izlhA~rlgdF_{geC~ywl@' });

    expect(decodePolyline(leg.polyline)).toEqual([
      { lat: 38.5, lng: -120.2 },
      { lat: 40.7, lng: -120.95 },
    ]);
  });

  it('marks a ferry section', async () => {
    const leg = await fetchLeg({ maneuvers: [{ length: 5.4, time: 1300, ferry: true }] });

    expect(leg.sections).toEqual([{ distanceM: 5400, durationS: 1300, isFerry: true }]);
  });

  it('has no section for the zero-length arrival maneuver', async () => {
    const maneuvers = [
      { length: 1.2, time: 120 },
      { length: 0, time: 0 },
    ];

    const leg = await fetchLeg({ maneuvers });

    expect(leg.sections).toEqual([{ distanceM: 1200, durationS: 120, isFerry: false }]);
  });

  it.each([
    { elevation: [110.5, -500, -499.9, -410], expected: [110.5, null, null, -410] },
    { elevation: [-500, -500], expected: null },
    { elevation: undefined, expected: null },
  ])('reads the elevations $elevation as $expected', async ({ elevation, expected }) => {
    const leg = await fetchLeg({ elevation });

    expect(leg.elevationsM).toEqual(expected);
  });

  it('is level when it has no length', async () => {
    const leg = await fetchLeg({ lengthKm: 0, elevation: [119, 130, 145] });

    expect(leg.elevationsM).toEqual([119, 119]);
  });
});

describe('fetchRoutes', () => {
  it.each([
    { request: { avoidHighways: false }, expectedDistancesM: [1000, 2000, 3000] },
    { request: { avoidHighways: true }, expectedDistancesM: [1000, 3000] },
    { request: { topSpeedKmh: 45 }, expectedDistancesM: [1000, 3000] },
  ])(
    'keeps a motorway alternate only if $request allows it',
    async ({ request, expectedDistancesM }) => {
      const alternates = [
        createRoute({ lengthKm: 2, hasHighway: true }),
        createRoute({ lengthKm: 3 }),
      ];
      const body = { ...createRoute({ lengthKm: 1 }), alternates };

      const routes = await fetchRoutes({ body }, request);

      expect(routes.map((route) => route.distanceM)).toEqual(expectedDistancesM);
    }
  );

  it('rejects with noRoute when every route of a moped has a motorway', async () => {
    const routes = fetchRoutes({ body: createRoute({ hasHighway: true }) }, { topSpeedKmh: 45 });

    await expect(routes).rejects.toMatchObject({ code: 'noRoute', legIndex: 0 });
  });

  it('retries a leg that has no path with a wider snap radius', async () => {
    const routes = await fetchRoutes(({ body }) =>
      JSON.parse(body).locations[0].radius === 200 ? { body: createRoute() } : createErrorReply(442)
    );

    expect(routes).toHaveLength(1);
  });

  it.each([
    [442, 'noRoute', 0],
    [170, 'noRoute', 0],
    [171, 'noRoadNearby', 0],
    [154, 'routeTooLong', 0],
    [125, 'upstreamError', undefined],
  ])('maps error_code %d to %s', async (errorCode, code, legIndex) => {
    await expect(fetchRoutes(createErrorReply(errorCode))).rejects.toMatchObject({
      code,
      legIndex,
    });
  });

  it('reports the first failing leg, even if a later one fails sooner', async () => {
    const rejectFirstLegLate = async ({ body }) => {
      if (JSON.parse(body).locations[0].lat === ORIGIN.lat) await setTimeout(50);
      return createErrorReply(171);
    };

    const routes = fetchRoutes(rejectFirstLegLate, { waypoints: [ORIGIN, STOP, DESTINATION] });

    await expect(routes).rejects.toMatchObject({ legIndex: 0 });
  });
});

describe('fetchElevations', () => {
  async function fetchElevations(height) {
    const server = await startStubServer({ body: { height } });
    return createValhallaProvider(server.url).fetchElevations({ points: [ORIGIN, STOP] });
  }

  it('returns metres or null for each point', async () => {
    expect(await fetchElevations([1030, null])).toEqual([1030, null]);
  });

  it('rejects a response with fewer heights than points', async () => {
    await expect(fetchElevations([1030])).rejects.toMatchObject({ code: 'upstreamError' });
  });
});
