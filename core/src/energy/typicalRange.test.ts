import { getTypicalRangeM } from './typicalRange';

describe('getTypicalRangeM', () => {
  it('divides capacity by consumption', () => {
    expect(getTypicalRangeM({ capacityKwh: 2, consumptionWhKm: 25 })).toBe(80_000);
  });
});
