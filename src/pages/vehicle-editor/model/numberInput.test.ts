import { getDisplayRange, getDisplayValue, parseNumberInput } from './numberInput';

it.each(['1,74 kWh', '1.74kwh ', '１．７４ｋＷｈ'])(
  'ignores the unit in the capacity "%s"',
  (text) => {
    expect(parseNumberInput('capacityKwh', text, 'metric')).toBe(1.74);
  }
);

it.each(['1740 Wh', '1.74 kW', 'kWh'])('returns NaN for the capacity "%s"', (text) => {
  expect(parseNumberInput('capacityKwh', text, 'metric')).toBeNaN();
});

it.each(['1.200', '1,200', '1 200', '1’200', '1.200,0', '1,200.0 lbs'])(
  'reads the mass "%s" as 1200 lb',
  (text) => {
    expect(parseNumberInput('massKg', text, 'imperial')).toBeCloseTo(544.31);
  }
);

it('reads the capacity "1.200" as 1.2 kWh', () => {
  expect(parseNumberInput('capacityKwh', '1.200', 'imperial')).toBe(1.2);
});

it.each([
  ['topSpeedKmh', 45, 'imperial', 28],
  ['topSpeedKmh', 90, 'imperial', 56],
  ['topSpeedKmh', 45.061632, 'metric', 45],
  ['topSpeedKmh', 44.25696, 'imperial', 27.5],
  ['massKg', 175.5, 'metric', 175.5],
  ['massKg', 175, 'imperial', 386],
  ['capacityKwh', 1.745, 'imperial', 1.745],
])('displays %s %d in %s units as %d', (name, metricValue, units, expectedValue) => {
  expect(getDisplayValue(name, metricValue, units)).toBe(expectedValue);
});

it.each([
  ['capacityKwh', 0.3, 30],
  ['consumptionWhKm', 17, 482],
  ['topSpeedKmh', 13, 155],
  ['massKg', 111, 1322],
])('displays the imperial range of %s as %d to %d', (name, min, max) => {
  expect(getDisplayRange(name, 'imperial')).toEqual({ min, max });
});
