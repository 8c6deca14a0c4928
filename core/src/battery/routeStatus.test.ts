import { planRoadRoute } from '../../../test/factories/roadPlan';
import { findFirstBreach } from './routeStatus';

describe('findFirstBreach', () => {
  it.each([
    [15, { legIndex: 1, waypoint: { label: 'Km 36' }, arrivalPct: 10 }],
    [0, { legIndex: 2, waypoint: { label: 'Km 50' }, arrivalPct: -25 }],
  ])('returns the first arrival below %d %%', async (thresholdPct, expected) => {
    const route = await planRoadRoute([0, 20, 36, 50]);

    expect(findFirstBreach(route, thresholdPct)).toMatchObject(expected);
  });

  it('returns null when the lowest arrival equals thresholdPct', async () => {
    expect(findFirstBreach(await planRoadRoute([0, 34]), 15)).toBeNull();
  });
});
