import { createStraightRoute, getRoadCoordinate } from '../../../test/factories/straightRoad';
import { createPlaceIndex } from './placeIndex';
import { createRoutePath } from './routePath';

const path = createRoutePath(createStraightRoute([getRoadCoordinate(0), getRoadCoordinate(10.2)]));

describe('createPlaceIndex', () => {
  it.each([
    ['between two distant vertices', getRoadCoordinate(4.1, 1.5), 4100, 1500],
    ['before the start', getRoadCoordinate(-1), 0, 1000],
    ['past the end', getRoadCoordinate(12.1), 10_200, 1900],
  ])('locates a place %s', (_, place, distanceM, offsetM) => {
    expect(createPlaceIndex([place]).findNearPath(path, 2000)).toEqual([
      { place, distanceM: expect.closeTo(distanceM, -1), offsetM: expect.closeTo(offsetM, -1) },
    ]);
  });

  it('omits a place beyond withinM', () => {
    expect(createPlaceIndex([getRoadCoordinate(5, 2.1)]).findNearPath(path, 2000)).toEqual([]);
  });

  it('finds nothing among no places', () => {
    expect(createPlaceIndex([]).findNearPath(path, 2000)).toEqual([]);
  });
});
