import { createGaugeArcData, getGaugePoint } from './gaugeGeometry';

it.each([
  [0, 16.84, 69.16],
  [50, 43, 6],
  [100, 69.16, 69.16],
])('puts %d percent at (%d, %d)', (pct, x, y) => {
  expect(getGaugePoint(pct)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

it.each([
  [66, 0],
  [67, 1],
])('sets the large-arc flag of %d percent to %d', (pct, expectedFlag) => {
  expect(createGaugeArcData(pct)).toContain(`A37 37 0 ${expectedFlag} 1 `);
});
