import { createGaugeArcData, getGaugePoint } from './gaugeGeometry';

it.each([
  [0, 17.72, 74.28],
  [50, 46, 6],
  [100, 74.28, 74.28],
])('puts %d percent at (%d, %d)', (pct, x, y) => {
  expect(getGaugePoint(pct)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

it.each([
  [66, 0],
  [67, 1],
])('sets the large-arc flag of %d percent to %d', (pct, expectedFlag) => {
  expect(createGaugeArcData(pct)).toContain(`A40 40 0 ${expectedFlag} 1 `);
});
