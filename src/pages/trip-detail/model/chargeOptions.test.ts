import { getChargeOptions } from './chargeOptions';

function createSituation(overrides = {}) {
  return { waypointKind: 'charge', arrivalPct: 26.5, targetPct: 80, minimumPct: 33, ...overrides };
}

describe('getChargeOptions', () => {
  it('offers the target and the minimum', () => {
    expect(getChargeOptions(createSituation())).toEqual([
      { kind: 'chargeTo', targetPct: 80 },
      { kind: 'justEnough', targetPct: 33 },
    ]);
  });

  it.each([
    { waypointKind: 'charge', expectedPct: 80 },
    { waypointKind: 'stop', expectedPct: 100 },
  ])(
    'offers targetPct $expectedPct at a $waypointKind waypoint whose target is the minimum',
    ({ waypointKind, expectedPct }) => {
      const [option] = getChargeOptions(createSituation({ waypointKind, targetPct: 33 }));

      expect(option).toEqual({ kind: 'chargeTo', targetPct: expectedPct });
    }
  );

  it('keeps a target that the minimum has risen above', () => {
    expect(getChargeOptions(createSituation({ targetPct: 33, minimumPct: 38 }))).toEqual([
      { kind: 'chargeTo', targetPct: 33 },
      { kind: 'justEnough', targetPct: 38 },
    ]);
  });

  it.each([null, 80])('offers only the target when minimumPct is %p', (minimumPct) => {
    expect(getChargeOptions(createSituation({ minimumPct }))).toEqual([
      { kind: 'chargeTo', targetPct: 80 },
    ]);
  });

  it('returns notNeeded for a minimum that arrivalPct covers', () => {
    const [, option] = getChargeOptions(createSituation({ arrivalPct: 33 }));

    expect(option).toEqual({ kind: 'notNeeded', targetPct: 33 });
  });
});
