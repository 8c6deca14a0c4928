import { getPeakLabelPosition, isLabelCrossed } from './peakLabel';

const scale = { plotWidth: 300 };

describe('getPeakLabelPosition', () => {
  it('is directly above the peak when no line is there', () => {
    expect(getPeakLabelPosition({ x: 150, y: 70 }, [85, 20], scale)).toEqual({ x: 150, y: 65 });
  });

  it('moves above each line that would cross the label', () => {
    expect(getPeakLabelPosition({ x: 150, y: 90 }, [72, 85], scale).y).toBe(67);
  });

  it.each([
    [5, 24],
    [295, 276],
  ])('keeps the label of a peak at x = %d inside the plot', (x, expectedX) => {
    expect(getPeakLabelPosition({ x, y: 70 }, [], scale).x).toBe(expectedX);
  });
});

describe('isLabelCrossed', () => {
  it.each([
    [{ x: 160, y: 60 }, true],
    [{ x: 160, y: 70 }, false],
    [{ x: 180, y: 60 }, false],
  ])('for a line through %j returns %s', (point, expected) => {
    expect(isLabelCrossed({ x: 150, y: 65 }, [point])).toBe(expected);
  });
});
