import { createChartScale } from './chartScale';

const scale = createChartScale(348, 60_000);

it.each([
  [0, 5],
  [30_000, 155],
  [60_000, 305],
])('maps a distanceM of %d to x = %d', (distanceM, expectedX) => {
  expect(scale.getX(distanceM)).toBe(expectedX);
});

it.each([
  [100, 10],
  [50, 54],
  [0, 98],
])('maps %d percent to y = %d', (pct, expectedY) => {
  expect(scale.getY(pct)).toBe(expectedY);
});

it('puts a negative percentage on the 0 % line', () => {
  expect(scale.getY(-25)).toBe(98);
});

it('maps x back to a distance', () => {
  expect(scale.getDistanceM(155)).toBe(30_000);
});

it.each([
  [-20, 0],
  [340, 60_000],
])('clamps x = %d to a distanceM of %d', (x, expectedDistanceM) => {
  expect(scale.getDistanceM(x)).toBe(expectedDistanceM);
});

it('returns a finite x for a route of zero length', () => {
  expect(createChartScale(348, 0).getX(0)).toBe(5);
});
