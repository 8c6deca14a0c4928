import { getRoadCoordinate } from '../../../../test/factories/straightRoad';
import { getThumbnailPoints } from './thumbnailPoints';

function getRoundedPoints(coordinates) {
  return getThumbnailPoints(coordinates).map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

function createDenseRoad() {
  return Array.from({ length: 10_000 }, (_, index) => getRoadCoordinate(index * 0.03));
}

describe('getThumbnailPoints', () => {
  it('centres a route with north at the top and its aspect ratio kept', () => {
    const coordinates = [getRoadCoordinate(0), getRoadCoordinate(5.8, 2)];

    expect(getRoundedPoints(coordinates)).toEqual([
      [32, 71],
      [52, 13],
    ]);
  });

  it('reduces 10,000 vertices to 65 points', () => {
    expect(getThumbnailPoints(createDenseRoad())).toHaveLength(65);
  });

  it('puts a route of zero length in the centre', () => {
    const coordinates = [getRoadCoordinate(0), getRoadCoordinate(0)];

    expect(getRoundedPoints(coordinates)).toEqual([
      [42, 42],
      [42, 42],
    ]);
  });
});
