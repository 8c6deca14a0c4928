import { findOvershotIndex, getHandleHitSlop } from './dragGeometry';

const ROW_EDGES = [100, 150, 220, 270];

describe('getHandleHitSlop', () => {
  it('covers only the rows of the stops', () => {
    expect(getHandleHitSlop(ROW_EDGES, 0)).toMatchObject({ top: -100, height: 170 });
  });

  it('moves with the scroll offset', () => {
    expect(getHandleHitSlop(ROW_EDGES, 60)).toMatchObject({ top: -40, height: 170 });
  });

  it('is empty once the stops have scrolled out of view', () => {
    expect(getHandleHitSlop(ROW_EDGES, 300).height).toBe(0);
  });
});

describe('findOvershotIndex', () => {
  it.each([
    { translation: -51, expectedIndex: 0 },
    { translation: -50, expectedIndex: null },
    { translation: 50, expectedIndex: null },
    { translation: 51, expectedIndex: 2 },
  ])(
    'returns $expectedIndex when the middle row moves by $translation',
    ({ translation, expectedIndex }) => {
      expect(findOvershotIndex(ROW_EDGES, 1, translation)).toBe(expectedIndex);
    }
  );
});
