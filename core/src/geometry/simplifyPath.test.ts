import { getRoadCoordinate } from '../../../test/factories/straightRoad';
import { simplifyPath } from './simplifyPath';

describe('simplifyPath', () => {
  it.each([
    [90, 3],
    [110, 2],
  ])('with toleranceM %d keeps %d vertices of a bend of 100 m', (toleranceM, vertexCount) => {
    const bend = [getRoadCoordinate(0), getRoadCoordinate(1, 0.1), getRoadCoordinate(2)];

    expect(simplifyPath(bend, toleranceM)).toHaveLength(vertexCount);
  });

  it('keeps the turning point of a return trip', () => {
    const returnTrip = [getRoadCoordinate(0), getRoadCoordinate(5), getRoadCoordinate(0)];

    expect(simplifyPath(returnTrip, 100)).toEqual(returnTrip);
  });
});
