import { createRoadWaypoints } from '../../../test/factories/straightRoad';
import { findRepeatedWaypointIndex } from './repeatedWaypoint';

describe('findRepeatedWaypointIndex', () => {
  it.each([
    ['an identical neighbour', [0, 5, 5], 2],
    ['a neighbour 5 m away', [0, 0.005], 1],
    ['a neighbour 20 m away', [0, 0.02], null],
    ['a return trip', [0, 5, 0], null],
    ['no waypoint', [], null],
  ])('for %s (%j) returns %p', (_, positions, expected) => {
    expect(findRepeatedWaypointIndex(createRoadWaypoints(positions))).toBe(expected);
  });
});
