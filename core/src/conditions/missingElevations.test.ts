import { createRoadApi, planRoadRoute } from '../../../test/factories/roadPlan';
import { ApiError } from '../api/apiError';

/** Northbound legs have `elevationsM` as given, and southbound legs descend by 50 m. */
function createElevationApi(elevationsM) {
  return createRoadApi({
    getLegOverrides: (start, end) => ({ elevationsM: end.lat > start.lat ? elevationsM : [50, 0] }),
  });
}

describe('elevation', () => {
  it('follows the road through a tunnel, not the mountain above it', async () => {
    const api = createElevationApi(Array(11).fill(900));
    api.fetchElevations.mockResolvedValue([900, ...Array(9).fill(1400), 900]);

    const route = await planRoadRoute([0, 1], {}, api);

    expect(route.legs[0].climbM).toBe(0);
  });

  it('makes no request when the router has elevation', async () => {
    const api = createElevationApi([100, null, 100]);

    await planRoadRoute([0, 0.2], {}, api);

    expect(api.fetchElevations).not.toHaveBeenCalled();
  });

  it.each([[null], [[null, null, null]]])(
    'requests a point every 100 m, once, for only the legs with elevationsM %j',
    async (elevationsM) => {
      const api = createElevationApi(elevationsM);

      await planRoadRoute([0, 1, 0, 0.25], {}, api);

      expect(api.fetchElevations.mock.calls.map(([{ points }]) => points.length)).toEqual([15]);
    }
  );

  it('assigns each leg its own part of the response', async () => {
    const api = createElevationApi(null);
    api.fetchElevations.mockResolvedValue([0, 10, 20, 0, 30]);

    const route = await planRoadRoute([0, 0.2, 0, 0.1], {}, api);

    expect(route.legs).toMatchObject([{ climbM: 20 }, { descentM: 50 }, { climbM: 30 }]);
  });

  it('fails the plan when a leg has no elevation at all', async () => {
    const api = createElevationApi(null);
    api.fetchElevations.mockResolvedValue([null, null]);

    await expect(planRoadRoute([0, 0.1], {}, api)).rejects.toMatchObject({ code: 'upstreamError' });
  });

  it('fails the plan when the request fails', async () => {
    const api = createElevationApi(null);
    api.fetchElevations.mockRejectedValue(new ApiError('timeout', 'No response'));

    await expect(planRoadRoute([0, 1], {}, api)).rejects.toMatchObject({ code: 'timeout' });
  });
});
