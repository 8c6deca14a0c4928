import { createRoadWaypoints } from '../../../../test/factories/straightRoad';
import { hasUnsavedStops } from './unsavedStops';

function createDraft(positionsKm) {
  const [origin, ...stops] = createRoadWaypoints(positionsKm);
  return { origin, stops };
}

it('returns true for a draft with a stop and no saved trip', () => {
  expect(hasUnsavedStops(createDraft([0, 10]), null)).toBe(true);
});

it('returns false for a draft with only an origin', () => {
  expect(hasUnsavedStops(createDraft([0]), null)).toBe(false);
});

it.each([
  [false, 'the places of its saved trip', [0, 10, 20]],
  [true, 'an added stop', [0, 10, 20, 30]],
  [true, 'reordered stops', [0, 20, 10]],
  [true, 'another origin', [5, 10, 20]],
])('returns %s for a draft with %s', (expectedResult, _title, positionsKm) => {
  const sourceTrip = { waypoints: createRoadWaypoints([0, 10, 20]) };

  expect(hasUnsavedStops(createDraft(positionsKm), sourceTrip)).toBe(expectedResult);
});
