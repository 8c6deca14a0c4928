import {
  createRoadApi,
  createRoadRequest,
  getChargerIds,
  planRoadRoute,
} from '../../../test/factories/roadPlan';
import {
  createRoadCharger,
  createRoadChargers,
  createStraightRoute,
} from '../../../test/factories/straightRoad';
import { createVehicle } from '../../../test/factories/vehicle';
import { ApiError } from '../api/apiError';
import { planTrip } from '../planning/planTrip';

const AUTO_CHARGE = { autoCharge: true };

/** Maps each charger's kilometre to the real distance to it in km, or to the router's error. */
function createDetourApi(outcomesByKm) {
  const entries = Object.entries(outcomesByKm).map(([km, outcome]) => ({
    charger: createRoadCharger(Number(km)),
    outcome,
  }));
  return createRoadApi({
    chargers: entries.map(({ charger }) => charger),
    getLegOverrides: (_, end) => {
      const outcome = entries.find(({ charger }) => charger.lat === end.lat)?.outcome;
      if (outcome instanceof Error) throw outcome;
      return outcome ? { distanceM: outcome * 1000 } : {};
    },
  });
}

describe('charger lookup', () => {
  it('searches within 2 km of the route', async () => {
    const api = createRoadApi();

    const { polyline } = await planRoadRoute([0, 50], AUTO_CHARGE, api);

    expect(api.fetchChargers.mock.calls[0][0]).toEqual({ polyline, withinM: 2000 });
  });

  it('is skipped without autoCharge', async () => {
    const api = createRoadApi();

    await planRoadRoute([0, 50], {}, api);

    expect(api.fetchChargers).not.toHaveBeenCalled();
  });

  it.each([
    [50, 'requestFailed'],
    [10, 'notNeeded'],
  ])('gives a %d km route the status %s when it fails', async (distanceKm, chargingStatus) => {
    const api = createRoadApi();
    api.fetchChargers.mockRejectedValue(new ApiError('upstreamTimeout', 'Query timed out'));

    expect(await planRoadRoute([0, distanceKm], AUTO_CHARGE, api)).toMatchObject({
      chargingStatus,
    });
  });
});

describe('route through the stops', () => {
  it('takes one request for five stops', async () => {
    const api = createRoadApi({
      chargers: createRoadChargers(30, 55, 80, 105, 130),
    });

    await planRoadRoute([0, 155], AUTO_CHARGE, api);

    expect(api.fetchRoutes.mock.calls.map(([{ waypoints }]) => waypoints.length)).toEqual([2, 7]);
  });

  it('keeps the motorway avoidance and asks for no alternatives', async () => {
    const api = createDetourApi({ 30: 30 });
    const vehicle = createVehicle({ topSpeedKmh: 120, motorwayAllowed: true });

    await planRoadRoute([0, 50], { ...AUTO_CHARGE, vehicle, avoidMotorways: true }, api);

    expect(api.fetchRoutes.mock.calls[1][0]).toMatchObject({
      avoidHighways: true,
      alternatives: false,
      topSpeedKmh: 120,
    });
  });

  it('supplies the figures, detour included', async () => {
    const route = await planRoadRoute([0, 50], AUTO_CHARGE, createDetourApi({ 30: 32 }));

    expect(route).toMatchObject({
      distanceM: 52_000,
      legs: [{ arrivalPct: 20 }, { arrivalPct: 30 }],
    });
  });

  it('reuses the weather of the same direction on a return trip', async () => {
    const api = createRoadApi({ chargers: [createRoadCharger(20)] });
    api.fetchWeather.mockResolvedValueOnce([
      { tempC: 20, windKmh: 0, windDirDeg: 0 },
      { tempC: 30, windKmh: 0, windDirDeg: 0 },
    ]);

    const route = await planRoadRoute([0, 25, 0], AUTO_CHARGE, api);

    expect(route.legs.map((leg) => leg.tempC)).toEqual([20, 30, 30]);
  });

  it('leaves the direct route with requestFailed when the request fails', async () => {
    const api = createDetourApi({ 30: new ApiError('timeout', 'No response') });

    const route = await planRoadRoute([0, 50], AUTO_CHARGE, api);

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['requestFailed', []]);
  });
});

describe('retries', () => {
  it('replace a charger whose detour breaches the reserve', async () => {
    const route = await planRoadRoute([0, 50], AUTO_CHARGE, createDetourApi({ 28: 28, 33: 36 }));

    expect([route.status, getChargerIds(route)]).toEqual(['ok', ['node-28']]);
  });

  it('drop every charger within 1 km of the failed stop', async () => {
    const api = createDetourApi({ 31.9: 31.9, 32.1: 32.1, 33: 36 });

    expect(getChargerIds(await planRoadRoute([0, 50], AUTO_CHARGE, api))).toEqual(['node-31.9']);
  });

  it.each(['noRoute', 'noRoadNearby'])('replace only the stop that gives %s', async (code) => {
    const api = createDetourApi({
      30: 30,
      50: 20,
      55: new ApiError(code, 'Unroutable', { legIndex: 1 }),
    });

    expect(getChargerIds(await planRoadRoute([0, 70], AUTO_CHARGE, api))).toEqual([
      'node-30',
      'node-50',
    ]);
  });

  it('end after three, and keep the attempt with the highest minimum arrival', async () => {
    const api = createDetourApi({ 25: 25, 27: 37, 29: 38, 31: 35, 33: 36 });

    const route = await planRoadRoute([0, 50], AUTO_CHARGE, api);

    expect([route.status, getChargerIds(route)]).toEqual(['belowReserve', ['node-31']]);
  });

  it('are not made for a breach that the selection predicted', async () => {
    const api = createDetourApi({ 20: 20, 30: 30 });

    await planRoadRoute([0, 100], AUTO_CHARGE, api);

    expect(api.fetchRoutes).toHaveBeenCalledTimes(2);
  });

  it('keep the direct route when the detour costs more than the stop adds', async () => {
    const route = await planRoadRoute([0, 35], AUTO_CHARGE, createDetourApi({ 30: 39 }));

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['notFound', []]);
  });

  it('keep an earlier attempt, with requestFailed, when a request fails', async () => {
    const api = createDetourApi({ 28: new ApiError('networkError', 'Offline'), 33: 36 });

    const route = await planRoadRoute([0, 50], AUTO_CHARGE, api);

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['requestFailed', ['node-33']]);
  });

  it('give notFound when no road leads to the only charger', async () => {
    const api = createDetourApi({ 30: new ApiError('noRoute', 'Unroutable', { legIndex: 0 }) });

    expect((await planRoadRoute([0, 50], AUTO_CHARGE, api)).chargingStatus).toBe('notFound');
  });

  it('give requestFailed when they all fail while chargers remain', async () => {
    const error = new ApiError('noRoute', 'Unroutable', { legIndex: 0 });
    const api = createDetourApi({ 25: 25, 27: error, 29: error, 31: error, 33: error });

    expect((await planRoadRoute([0, 50], AUTO_CHARGE, api)).chargingStatus).toBe('requestFailed');
  });
});

describe('alternatives', () => {
  function planAlternatives(distancesKm, chargers) {
    const request = createRoadRequest([0, 50], AUTO_CHARGE);
    const api = createRoadApi({ chargers });
    api.fetchRoutes.mockResolvedValueOnce(
      distancesKm.map((km) =>
        createStraightRoute(request.waypoints, () => ({ distanceM: km * 1000 }))
      )
    );
    return planTrip(request, api);
  }

  it('with the charging stops of an earlier one are dropped, and the rest renumbered', async () => {
    expect(await planAlternatives([50, 52, 30], [createRoadCharger(30)])).toMatchObject([
      { index: 0, chargingStatus: 'added' },
      { index: 1, chargingStatus: 'notNeeded' },
    ]);
  });

  it('without charging stops are all kept', async () => {
    expect(await planAlternatives([50, 52, 54], [])).toHaveLength(3);
  });
});
