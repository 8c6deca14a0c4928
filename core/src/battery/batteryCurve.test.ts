import {
  createBatterySettings,
  createRoadApi,
  planRoadRoute,
} from '../../../test/factories/roadPlan';
import { getBatteryCurve, interpolateCurve } from './batteryCurve';
import { findThresholdDistanceM, getBatterySegments } from './batterySegments';

async function planCurve(positions, overrides = {}, api = createRoadApi()) {
  const settings = createBatterySettings(overrides);
  return getBatteryCurve(await planRoadRoute(positions, settings, api), settings);
}

describe('getBatteryCurve', () => {
  it('starts at startChargePct', async () => {
    const curve = await planCurve([0, 10], { startChargePct: 85 });

    expect(curve[0]).toEqual({ legIndex: 0, distanceM: 0, elevationM: 100, batteryPct: 85 });
  });

  it('ends exactly at the rounded arrivalPct', async () => {
    expect((await planCurve([0, 10.013, 20.026])).at(-1).batteryPct).toBe(50);
  });

  it('has the arrival and then the departure at a charge', async () => {
    const curve = await planCurve([0, { km: 20, chargeTargetPct: 80 }, 30]);

    const stopPoints = curve.filter((point) => point.distanceM === 20_000);

    expect(stopPoints.map((point) => point.batteryPct)).toEqual([50, 80]);
  });

  it('stays level on a leg that is only a ferry', async () => {
    const sections = [{ distanceM: 5000, durationS: 900, isFerry: true }];
    const api = createRoadApi({ getLegOverrides: () => ({ sections }) });

    const curve = await planCurve([0, 5], {}, api);

    expect(new Set(curve.map((point) => point.batteryPct))).toEqual(new Set([100]));
  });

  it('uses the energy of a climb where the climb is', async () => {
    const elevationsM = [0, 0, 0, ...Array(98).fill(170)];
    const api = createRoadApi({ getLegOverrides: () => ({ elevationsM }) });

    const curve = await planCurve([0, 10], {}, api);

    expect(interpolateCurve(curve, 2000).batteryPct).toBeCloseTo(85.2, 1);
  });
});

describe('interpolateCurve', () => {
  const curve = [
    { legIndex: 0, distanceM: 0, elevationM: 100, batteryPct: 90 },
    { legIndex: 0, distanceM: 1000, elevationM: 200, batteryPct: 50 },
    { legIndex: 1, distanceM: 1000, elevationM: 200, batteryPct: 80 },
    { legIndex: 1, distanceM: 2000, elevationM: 0, batteryPct: 60 },
  ];

  it.each([
    [250, { legIndex: 0, distanceM: 250, elevationM: 125, batteryPct: 80 }],
    [1500, { legIndex: 1, distanceM: 1500, elevationM: 100, batteryPct: 70 }],
  ])('interpolates at %d m', (distanceM, expected) => {
    expect(interpolateCurve(curve, distanceM)).toEqual(expected);
  });

  it('returns the arrival at a stop', () => {
    expect(interpolateCurve(curve, 1000)).toEqual(curve[1]);
  });

  it.each([
    [-10, 0],
    [9000, 3],
  ])('clamps %d m to the point at index %d', (distanceM, index) => {
    expect(interpolateCurve(curve, distanceM)).toEqual(curve[index]);
  });
});

describe('getBatterySegments', () => {
  function createSegment(status, startKm, endKm) {
    return { status, startM: expect.closeTo(startKm * 1000), endM: expect.closeTo(endKm * 1000) };
  }

  it('splits where the reserve is reached and where the battery is empty', async () => {
    expect(getBatterySegments(await planCurve([0, 50]), 15)).toEqual([
      createSegment('ok', 0, 34),
      createSegment('belowReserve', 34, 40),
      createSegment('unreachable', 40, 50),
    ]);
  });

  it('returns one segment when the arrival equals the reserve', async () => {
    expect(getBatterySegments(await planCurve([0, 34]), 15)).toEqual([createSegment('ok', 0, 34)]);
  });

  it('returns to ok at a charge', async () => {
    const curve = await planCurve([0, { km: 36, chargeTargetPct: 80 }, 50]);

    expect(getBatterySegments(curve, 15).at(-1)).toEqual(createSegment('ok', 36, 50));
  });

  it('has no belowReserve segment with a reserve of 0', async () => {
    expect(getBatterySegments(await planCurve([0, 50]), 0)).toEqual([
      createSegment('ok', 0, 40),
      createSegment('unreachable', 40, 50),
    ]);
  });

  it('starts belowReserve when the start charge is below the reserve', async () => {
    const curve = await planCurve([0, 2], { startChargePct: 10 });

    expect(getBatterySegments(curve, 15)).toEqual([createSegment('belowReserve', 0, 2)]);
  });
});

describe('findThresholdDistanceM', () => {
  it.each([
    [15, 34_000],
    [0, 40_000],
  ])('finds %d %% at %d m', async (thresholdPct, expectedM) => {
    expect(findThresholdDistanceM(await planCurve([0, 50]), thresholdPct)).toBeCloseTo(expectedM);
  });

  it('returns 0 when the curve starts below thresholdPct', async () => {
    expect(findThresholdDistanceM(await planCurve([0, 2], { startChargePct: 10 }), 15)).toBe(0);
  });

  it('returns null when the curve ends at thresholdPct', async () => {
    expect(findThresholdDistanceM(await planCurve([0, 34]), 15)).toBeNull();
  });
});
