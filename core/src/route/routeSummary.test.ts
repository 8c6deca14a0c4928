import { createRoadApi, planRoadRoute } from '../../../test/factories/roadPlan';
import { summarizeRoute } from './routeSummary';

describe('summarizeRoute', () => {
  it('totals the legs', async () => {
    const route = await planRoadRoute([0, { km: 20, chargeTargetPct: 80 }, 40]);

    expect(summarizeRoute(route)).toMatchObject({
      energyWh: 1000,
      arrivalPct: 30,
      dwellS: 360,
      totalDurationS: 3960,
      chargingStopCount: 1,
    });
  });

  it.each([
    ['a stop that is reached above its target', [0, { km: 4, chargeTargetPct: 80 }, 20]],
    ['charging at the destination', [0, { km: 20, chargeTargetPct: 80 }]],
  ])('does not count %s', async (_, positions) => {
    const summary = summarizeRoute(await planRoadRoute(positions));

    expect(summary).toMatchObject({ chargingStopCount: 0, totalDurationS: 1800 });
  });

  it('weights weather by distance, over the legs that have it', async () => {
    const api = createRoadApi();
    api.fetchWeather.mockResolvedValue([
      { tempC: 0, windKmh: 8, windDirDeg: 0 },
      { tempC: 20, windKmh: 0, windDirDeg: 0 },
      null,
    ]);

    const summary = summarizeRoute(await planRoadRoute([0, 5, 20, 30], {}, api));

    expect(summary).toMatchObject({ tempC: 15, windKmh: 2, headwindKmh: 2 });
  });

  it('has no weather when no leg has any', async () => {
    const summary = summarizeRoute(await planRoadRoute([0, 10]));

    expect(summary).toMatchObject({ tempC: null, windKmh: null, headwindKmh: null });
  });
});
