import { createRoadApi, createRoadRequest, planRoadRoute } from '../../../test/factories/roadPlan';
import { createStraightRoute, getRoadCoordinate } from '../../../test/factories/straightRoad';
import { ApiError } from '../api/apiError';
import { encodePolyline } from '../geometry/polyline';
import { planTrip } from '../planning/planTrip';

const NORTH_WIND = { tempC: 5, windKmh: 10, windDirDeg: 0 };
const LEG_WITHOUT_WEATHER = { tempC: null, windKmh: null, headwindKmh: null, energyWh: 250 };

function getForecastTimes(api) {
  return api.fetchWeather.mock.calls[0][0].points.map((point) => point.forecastAt);
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T08:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('weather request', () => {
  it.each([
    [[0, 1], 1],
    [[0, 1, 2, 3], 3],
    [[0, 100], 5],
  ])('samples the trip %j at %d points', async (positions, pointCount) => {
    const api = createRoadApi();

    await planRoadRoute(positions, {}, api);

    expect(getForecastTimes(api)).toHaveLength(pointCount);
  });

  it('covers all alternatives with one response', async () => {
    const request = createRoadRequest([0, 10]);
    const api = createRoadApi();
    api.fetchRoutes.mockResolvedValue(Array(3).fill(createStraightRoute(request.waypoints)));
    api.fetchWeather.mockResolvedValue([1, 2, 3].map((tempC) => ({ ...NORTH_WIND, tempC })));

    const routes = await planTrip(request, api);

    expect(routes.map((route) => route.legs[0].tempC)).toEqual([1, 2, 3]);
  });

  it('asks for the time at which each point is passed, by riding time', async () => {
    const api = createRoadApi();
    const departureAt = '2027-01-10T17:00:00.000Z';

    await planRoadRoute([0, { km: 40, chargeTargetPct: 100 }, 20], { departureAt }, api);

    expect(getForecastTimes(api)).toEqual([
      '2027-01-10T17:15:00.000Z',
      '2027-01-10T17:45:00.000Z',
      '2027-01-10T18:15:00.000Z',
    ]);
  });

  it('departs now without departureAt', async () => {
    const api = createRoadApi();

    await planRoadRoute([0, 20], {}, api);

    expect(getForecastTimes(api)).toEqual(['2027-01-08T08:15:00.000Z']);
  });
});

describe('leg weather', () => {
  it('enters the energy estimate', async () => {
    const route = await planRoadRoute([0, 10], {}, createRoadApi({ weather: NORTH_WIND }));

    expect(route.legs[0].energyWh).toBeCloseTo(302.5);
  });

  it.each([
    [0, 10],
    [60, 5],
    [90, 0],
    [180, -10],
    [270, 0],
    [360, 10],
  ])(
    'gives a northbound leg in wind from %d° a headwind of %d km/h',
    async (windDirDeg, expectedKmh) => {
      const api = createRoadApi({ weather: { ...NORTH_WIND, windDirDeg } });

      const route = await planRoadRoute([0, 10], {}, api);

      expect(route.legs[0].headwindKmh).toBe(expectedKmh);
    }
  );

  it('gives the return leg the opposite headwind', async () => {
    const route = await planRoadRoute([0, 10, 0], {}, createRoadApi({ weather: NORTH_WIND }));

    expect(route.legs.map((leg) => leg.headwindKmh)).toEqual([10, -10]);
  });

  it('averages the headwind by distance where the road turns', async () => {
    const polyline = encodePolyline([
      getRoadCoordinate(0),
      getRoadCoordinate(3),
      getRoadCoordinate(3, 7),
    ]);
    const api = createRoadApi({ weather: NORTH_WIND, getLegOverrides: () => ({ polyline }) });

    const route = await planRoadRoute([0, 10], {}, api);

    expect(route.legs[0].headwindKmh).toBe(3);
  });

  it('averages the samples of a long leg', async () => {
    const api = createRoadApi();
    api.fetchWeather.mockResolvedValue([NORTH_WIND, { tempC: 15, windKmh: 20, windDirDeg: 180 }]);

    const route = await planRoadRoute([0, 40], {}, api);

    expect(route.legs[0]).toMatchObject({ tempC: 10, windKmh: 15, headwindKmh: -5 });
  });

  it('replaces a missing sample with the nearest one of the leg', async () => {
    const api = createRoadApi();
    api.fetchWeather.mockResolvedValue([null, NORTH_WIND]);

    const route = await planRoadRoute([0, 40], {}, api);

    expect(route.legs[0]).toMatchObject({ tempC: 5, headwindKmh: 10 });
  });
});

describe('unavailable weather', () => {
  it('gives factors of 1 after a failure', async () => {
    const api = createRoadApi();
    api.fetchWeather.mockRejectedValue(new ApiError('upstreamError', 'Status 500'));

    expect((await planRoadRoute([0, 10], {}, api)).legs[0]).toMatchObject(LEG_WITHOUT_WEATHER);
  });

  it.each([
    [4999, { tempC: 5 }],
    [5001, LEG_WITHOUT_WEATHER],
  ])('gives a response after %d ms the leg %j', async (delayMs, expected) => {
    const api = createRoadApi();
    api.fetchWeather.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, delayMs, [NORTH_WIND]))
    );

    const pendingRoute = planRoadRoute([0, 10], {}, api);
    await jest.advanceTimersByTimeAsync(5000);

    expect((await pendingRoute).legs[0]).toMatchObject(expected);
  });
});
