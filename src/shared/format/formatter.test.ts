import { getFormatter } from './formatter';

const metricFormatter = getFormatter({ locale: 'en-GB', units: 'metric' });
const imperialFormatter = getFormatter({ locale: 'en-US', units: 'imperial' });

it.each([
  ['formatDistance', 10_000, '6.2', 'mi'],
  ['formatElevation', 100, '328', 'ft'],
  ['formatSpeed', 45, '28', 'mph'],
  ['formatConsumption', 25, '40', 'Wh/mi'],
  ['formatTemperature', 12, '54', '°F'],
])('%s converts %d to %s %s', (method, storedValue, value, unit) => {
  expect(imperialFormatter[method](storedValue)).toMatchObject({ value, unit });
});

it('uses the decimal separator of the locale', () => {
  const formatter = getFormatter({ locale: 'de-DE', units: 'metric' });

  expect(formatter.formatPercent(9.4, 1).value).toBe('9,4');
});

it.each([
  [5, '5.0'],
  [1.74, '1.74'],
])('formats a capacity of %d kWh as %s', (capacityKwh, expectedValue) => {
  expect(metricFormatter.formatCapacity(capacityKwh).value).toBe(expectedValue);
});

it.each([
  ['de-DE', '15\u00A0%'],
  ['it-IT', '15%'],
  ['zh-Hans-CN', '15%'],
])('formats a percentage in %s as "%s"', (locale, expectedText) => {
  expect(getFormatter({ locale, units: 'metric' }).formatPercent(15).text).toBe(expectedText);
});

it('prints no sign for a negative value that rounds to zero', () => {
  expect(metricFormatter.formatTemperature(-0.3).value).toBe('0');
});

it.each([
  [0, '0\u00A0min'],
  [10, '1\u00A0min'],
  [1500, '25\u00A0min'],
  [3590, '1\u00A0h\u00A000'],
  [14_460, '4\u00A0h\u00A001'],
])('formats %d s as %s', (durationS, expectedText) => {
  expect(metricFormatter.formatDuration(durationS)).toBe(expectedText);
});

it('translates a duration for a locale with a script and a region', () => {
  const formatter = getFormatter({ locale: 'zh-Hans-CN', units: 'metric' });

  expect(formatter.formatDuration(1500)).toBe('25分钟');
});

it.each([
  ['2027-03-11T23:00', 'Yesterday'],
  ['2027-03-12T00:10', 'Today'],
  ['2027-03-13T08:00', 'Tomorrow'],
  ['2027-03-08T08:00', 'Monday'],
  ['2027-03-05T08:00', '5 Mar'],
  ['2026-12-24T08:00', '24 Dec 2026'],
])('labels %s as %s on 12 March 2027', (localTime, expectedLabel) => {
  jest.setSystemTime(new Date('2027-03-12T09:00'));

  expect(metricFormatter.formatDayLabel(Date.parse(localTime))).toBe(expectedLabel);
});
