import fc from 'fast-check';

import { createElevationProfile } from './elevationProfile';

/** Holds each level for five samples, so that smoothing preserves it. */
function repeatLevels(levelsM) {
  return levelsM.flatMap((levelM) => Array(5).fill(levelM));
}

function getElevationsM(samplesM) {
  return createElevationProfile(samplesM).map((point) => point.elevationM);
}

describe('createElevationProfile', () => {
  it('applies a 5-sample mean whose window shrinks symmetrically at the ends', () => {
    expect(getElevationsM([0, 0, 30, 0, 0, 0])).toEqual([0, 10, 6, 6, 0, 0]);
  });

  it('interpolates nulls', () => {
    expect(getElevationsM([100, null, 120, null, 140])).toEqual([100, 110, 120, 130, 140]);
  });

  it('extends the nearest value over nulls at the ends', () => {
    expect(getElevationsM([null, 100, null])).toEqual([100, 100, 100]);
  });

  it('counts no climb for noise on a flat road', () => {
    const samplesM = Array.from({ length: 140 }, (_, index) => 100 + 6 * Math.sin(index * 1.3));

    expect(createElevationProfile([...samplesM, 100]).at(-1).climbM).toBe(0);
  });

  it.each([
    { levelsM: [0, 50, 41, 100], climbM: 100, descentM: 0 },
    { levelsM: [0, 50, 40, 100], climbM: 110, descentM: 10 },
    { levelsM: [100, 50, 59, 0], climbM: 0, descentM: 100 },
    { levelsM: [5, 0, 100, 95], climbM: 90, descentM: 0 },
    { levelsM: [0, 800, 0], climbM: 800, descentM: 800 },
    { levelsM: [0, 4], climbM: 4, descentM: 0 },
  ])('counts +$climbM/-$descentM m for levels $levelsM', ({ levelsM, climbM, descentM }) => {
    expect(createElevationProfile(repeatLevels(levelsM)).at(-1)).toMatchObject({
      climbM,
      descentM,
    });
  });

  const samplesArbitrary = fc.array(fc.integer({ min: -20, max: 80 }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });

  it('keeps climbM − descentM equal to the net change', () => {
    const property = fc.property(samplesArbitrary, (samplesM) => {
      const { climbM, descentM } = createElevationProfile(samplesM).at(-1);

      expect(climbM - descentM).toBeCloseTo(samplesM.at(-1) - samplesM[0]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('swaps climb and descent in the opposite direction', () => {
    const property = fc.property(samplesArbitrary, (samplesM) => {
      const outbound = createElevationProfile(samplesM).at(-1);
      const inbound = createElevationProfile([...samplesM].reverse()).at(-1);

      expect(inbound.descentM).toBeCloseTo(outbound.climbM);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
