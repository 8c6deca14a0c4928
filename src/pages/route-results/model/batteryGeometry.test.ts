import { getBatteryCurve } from '@arrivolt/core';

import { createBatterySettings, planRoadRoute } from '../../../../test/factories/roadPlan';
import { getBatteryLines, getStopMarkers } from './batteryGeometry';

/** Makes x the kilometre and y the percentage. */
const scale = { getX: (distanceM) => Math.round(distanceM / 1000), getY: Math.round };

async function planBatteryLines(positions) {
  const curve = getBatteryCurve(await planRoadRoute(positions), createBatterySettings());
  return getBatteryLines(curve, 15, scale);
}

function getEndpoints({ status, pathData }) {
  const points = pathData.slice(1).split('L');
  return [status, points[0], points.at(-1)];
}

describe('getBatteryLines', () => {
  it('returns one line for a route that keeps the reserve', async () => {
    const lines = await planBatteryLines([0, 10, 20]);

    expect(lines.map(getEndpoints)).toEqual([['ok', '0.0 100.0', '20.0 50.0']]);
  });

  it('starts a new line at the reserve and at 0 %', async () => {
    const lines = await planBatteryLines([0, 50]);

    expect(lines.map(getEndpoints)).toEqual([
      ['ok', '0.0 100.0', '34.0 15.0'],
      ['belowReserve', '34.0 15.0', '40.0 0.0'],
      ['unreachable', '40.0 0.0', '50.0 -25.0'],
    ]);
  });

  it('rises vertically at a charging stop', async () => {
    const [line] = await planBatteryLines([0, { km: 20, chargeTargetPct: 80 }, 30]);

    expect(line.pathData).toContain('L20.0 50.0L20.0 80.0L');
  });

  it('continues from the target after a charging stop below the reserve', async () => {
    const lines = await planBatteryLines([0, { km: 36, chargeTargetPct: 80 }, 46]);

    expect(lines[2]).toEqual({ status: 'ok', pathData: expect.stringContaining('L36.0 80.0L') });
  });
});

describe('getStopMarkers', () => {
  it('puts each stop at its distance and arrival charge, with its own status', async () => {
    const { legs } = await planRoadRoute([0, 20, 36, 50]);

    expect(getStopMarkers(legs, 15, scale)).toMatchObject([
      { x: 20, arrivalY: 50, status: 'ok' },
      { x: 36, arrivalY: 10, status: 'belowReserve' },
      { x: 50, arrivalY: -25, status: 'unreachable' },
    ]);
  });

  it('sets departureY to the target of a charging stop', async () => {
    const { legs } = await planRoadRoute([0, { km: 20, chargeTargetPct: 80 }, 30]);

    expect(getStopMarkers(legs, 15, scale)[0].departureY).toBe(80);
  });

  it('sets no departureY at a stop that is reached above its target', async () => {
    const { legs } = await planRoadRoute([0, { km: 4, chargeTargetPct: 80 }, 30]);

    expect(getStopMarkers(legs, 15, scale)[0].departureY).toBeNull();
  });

  it('sets no departureY at the destination', async () => {
    const { legs } = await planRoadRoute([0, { km: 20, chargeTargetPct: 80 }]);

    expect(getStopMarkers(legs, 15, scale)[0].departureY).toBeNull();
  });
});
