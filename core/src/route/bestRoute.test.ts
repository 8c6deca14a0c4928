import { planRoadRoute } from '../../../test/factories/roadPlan';
import { selectBestRouteIndex } from './bestRoute';

async function planAlternatives(...positionLists) {
  const routes = await Promise.all(positionLists.map((positions) => planRoadRoute(positions)));
  return routes.map((route, index) => ({ ...route, index }));
}

describe('selectBestRouteIndex', () => {
  it('prefers a better status to a shorter time', async () => {
    const routes = await planAlternatives(
      [0, 45],
      [0, 36],
      [0, { km: 30, chargeTargetPct: 80 }, 50]
    );

    expect(selectBestRouteIndex(routes)).toBe(2);
  });

  it('prefers the shortest total time, dwell included', async () => {
    const routes = await planAlternatives([0, { km: 20, chargeTargetPct: 100 }, 30], [0, 32]);

    expect(selectBestRouteIndex(routes)).toBe(1);
  });

  it('keeps the router order in a tie', async () => {
    expect(selectBestRouteIndex(await planAlternatives([0, 20], [0, 20]))).toBe(0);
  });
});
