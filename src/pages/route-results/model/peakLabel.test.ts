import { findPeakLabelPosition } from './peakLabel';

const scale = { plotWidth: 300 };

function createHorizontalLine(y, endX = 300) {
  return [
    { x: 0, y },
    { x: endX, y },
  ];
}

it('puts the label above the peak when no line is there', () => {
  const lines = [createHorizontalLine(85), createHorizontalLine(60, 100)];

  expect(findPeakLabelPosition({ x: 150, y: 70 }, lines, scale)).toEqual({ x: 150, y: 65 });
});

it('puts the label inside the terrain when a line passes above the peak', () => {
  expect(findPeakLabelPosition({ x: 150, y: 70 }, [createHorizontalLine(66)], scale).y).toBe(86);
});

it('returns null when a line passes above terrain that is too low for the label', () => {
  expect(findPeakLabelPosition({ x: 150, y: 90 }, [createHorizontalLine(85)], scale)).toBeNull();
});

it.each([
  [5, 24],
  [295, 276],
])('keeps the label of a peak at x = %d inside the plot', (x, expectedX) => {
  expect(findPeakLabelPosition({ x, y: 70 }, [], scale).x).toBe(expectedX);
});
