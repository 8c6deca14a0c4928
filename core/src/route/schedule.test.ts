import { planRoadRoute } from '../../../test/factories/roadPlan';
import { getSchedule } from './schedule';

function parseTime(time) {
  return Date.parse(`2027-01-08T${time}:00Z`);
}

describe('getSchedule', () => {
  it('adds riding time and dwell to the departure time', async () => {
    const route = await planRoadRoute([0, { km: 20, chargeTargetPct: 80 }, 30]);

    expect(getSchedule(route, parseTime('09:00'))).toEqual([
      { arrivalMs: parseTime('09:00'), departureMs: parseTime('09:00') },
      { arrivalMs: parseTime('09:30'), departureMs: parseTime('09:36') },
      { arrivalMs: parseTime('09:51'), departureMs: parseTime('09:51') },
    ]);
  });
});
