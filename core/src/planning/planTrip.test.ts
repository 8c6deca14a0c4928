import { createRoadApi, createRoadRequest, planRoadRoute } from '../../../test/factories/roadPlan';
import { createRoadCharger, createStraightRoute } from '../../../test/factories/straightRoad';
import { createSyntheticTrip } from '../../../test/factories/syntheticTrip';
import { createVehicle } from '../../../test/factories/vehicle';
import { ApiError } from '../api/apiError';
import { weatherRequestSchema } from '../api/planning';
import { routeOptionSchema } from '../schemas/routeOption';
import { planTrip } from './planTrip';

describe('battery estimate', () => {
  it.each([
    [34, 15, 'ok'],
    [34.016, 15, 'ok'],
    [36, 10, 'belowReserve'],
    [40.016, 0, 'belowReserve'],
    [50, -25, 'unreachable'],
  ])('arrives after %d km with %d %% and status %s', async (distanceKm, arrivalPct, status) => {
    const route = await planRoadRoute([0, distanceKm]);

    expect([route.legs[0].arrivalPct, route.status]).toEqual([arrivalPct, status]);
  });

  it('starts each leg from the rounded arrival before it', async () => {
    const route = await planRoadRoute([0, 4.016, 8.032, 12.048]);

    expect(route.legs.map((leg) => leg.arrivalPct)).toEqual([90, 80, 70]);
  });

  it('applies the defaults to inputs without the optional fields', async () => {
    const { chargerPowerKw, connectors, highwayConsumptionWhKm, ...vehicle } = createVehicle();
    const request = createRoadRequest([0, 50], { vehicle, autoCharge: true });
    const waypoints = request.waypoints.map(({ chargeTargetPct, ...waypoint }) => waypoint);
    const api = createRoadApi({ chargers: [createRoadCharger(30, { connectors: ['type2'] })] });

    const [route] = await planTrip({ ...request, waypoints }, api);

    expect(route.legs).toMatchObject([
      { arrivalPct: 25, chargeTargetPct: 80, dwellS: 660 },
      { arrivalPct: 30, chargeTargetPct: null, dwellS: 0 },
    ]);
  });

  it('gives a leg of length 0 no climb and no energy', async () => {
    const api = createRoadApi({
      getLegOverrides: () => ({ distanceM: 0, elevationsM: [100, 140] }),
    });

    const route = await planRoadRoute([0, 0.05], {}, api);

    expect(route.legs[0]).toMatchObject({ climbM: 0, energyWh: 0, arrivalPct: 100 });
  });
});

describe('duration', () => {
  it.each([
    [1800, 3600],
    [4000, 4000],
  ])('turns a router time of %d s for 45 km at 45 km/h into %d s', async (durationS, expectedS) => {
    const api = createRoadApi({ getLegOverrides: () => ({ durationS }) });

    expect((await planRoadRoute([0, 45], {}, api)).durationS).toBe(expectedS);
  });
});

describe('routing request', () => {
  it.each([
    { topSpeedKmh: 120, motorwayAllowed: true, avoidMotorways: false, avoidHighways: false },
    { topSpeedKmh: 90, motorwayAllowed: true, avoidMotorways: false, avoidHighways: false },
    { topSpeedKmh: 120, motorwayAllowed: true, avoidMotorways: true, avoidHighways: true },
    { topSpeedKmh: 120, motorwayAllowed: false, avoidMotorways: false, avoidHighways: true },
    { topSpeedKmh: 89, motorwayAllowed: true, avoidMotorways: false, avoidHighways: true },
  ])('sets the avoidance for %j', async ({ avoidMotorways, avoidHighways, ...figures }) => {
    const api = createRoadApi();

    await planRoadRoute([0, 10], { vehicle: createVehicle(figures), avoidMotorways }, api);

    expect(api.fetchRoutes.mock.calls[0][0]).toMatchObject({
      avoidHighways,
      alternatives: true,
      topSpeedKmh: figures.topSpeedKmh,
    });
  });

  it('rejects with the error of the router', async () => {
    const error = new ApiError('noRoadNearby', 'No road', { legIndex: 1 });
    const api = createRoadApi();
    api.fetchRoutes.mockRejectedValue(error);

    await expect(planRoadRoute([0, 10, 20], {}, api)).rejects.toBe(error);
  });

  it('rejects identical consecutive waypoints and names their leg', async () => {
    await expect(planRoadRoute([0, 10, 10])).rejects.toMatchObject({
      code: 'invalidRequest',
      legIndex: 1,
    });
  });

  it.each([
    ['no stop', [0], {}],
    ['11 stops', [...Array(12).keys()], {}],
    ['a capacity of 0', [0, 10], { vehicle: createVehicle({ capacityKwh: 0 }) }],
  ])('rejects a request with %s', async (_, positions, overrides) => {
    await expect(planRoadRoute(positions, overrides)).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });
});

describe('route options', () => {
  it('keep the order of the router', async () => {
    const request = createRoadRequest([0, 10]);
    const api = createRoadApi();
    api.fetchRoutes.mockResolvedValue(
      [50_000, 20_000, 36_000].map((distanceM) =>
        createStraightRoute(request.waypoints, () => ({ distanceM }))
      )
    );

    expect(await planTrip(request, api)).toMatchObject([
      { index: 0, status: 'unreachable' },
      { index: 1, status: 'ok' },
      { index: 2, status: 'belowReserve' },
    ]);
  });

  it('link each leg to its waypoints', async () => {
    expect((await planRoadRoute([0, 10, 20])).legs).toMatchObject([
      { fromId: 'waypoint-0', toId: 'waypoint-1' },
      { fromId: 'waypoint-1', toId: 'waypoint-2' },
    ]);
  });
});

describe('the largest trip', () => {
  const { request, api } = createSyntheticTrip({
    distanceKm: 2000,
    stopCount: 10,
    chargerCount: 500,
    vertexSpacingM: 1000,
    vehicle: { capacityKwh: 18 },
  });
  const fetchWeather = jest.fn(api.fetchWeather);
  let routes;

  beforeAll(async () => {
    routes = await planTrip(request, { ...api, fetchWeather });
  });

  it('gives options that match the schema', () => {
    expect(routes.map((route) => routeOptionSchema.parse(route))).toEqual(routes);
  });

  it('has at most 300 profile points a route', () => {
    expect(Math.max(...routes.map((route) => route.batteryProfile.length))).toBeLessThanOrEqual(
      300
    );
  });

  it('ends the profile of each leg at the energy of that leg', () => {
    const [{ legs, batteryProfile }] = routes;

    const legEnds = legs.map((_, legIndex) =>
      batteryProfile.findLast((point) => point.legIndex === legIndex)
    );

    expect(legEnds.map((point) => point.energyWh)).toEqual(legs.map((leg) => leg.energyWh));
  });

  it('stays within the limit of the weather request', () => {
    expect(weatherRequestSchema.safeParse(fetchWeather.mock.calls[0][0]).success).toBe(true);
  });
});
