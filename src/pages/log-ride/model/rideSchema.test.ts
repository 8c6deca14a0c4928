import { rideSchema } from './rideSchema';

function parseArrival(actualArrivalPct) {
  return rideSchema.safeParse({ legIndex: 0, startChargePct: '90', actualArrivalPct });
}

describe('rideSchema', () => {
  it.each(['42.5', '42,5', ' 42.5 ', '４２．５', '42.5 %'])('reads %p as 42.5', (text) => {
    expect(parseArrival(text).data.actualArrivalPct).toBe(42.5);
  });

  it('accepts an empty battery', () => {
    expect(parseArrival('0').data.actualArrivalPct).toBe(0);
  });

  it.each(['', 'half', '-1', '101'])('rejects %p', (text) => {
    expect(parseArrival(text).success).toBe(false);
  });

  it('rejects an arrival above the start charge', () => {
    expect(parseArrival('91').error.issues).toMatchObject([
      { code: 'custom', path: ['actualArrivalPct'] },
    ]);
  });
});
