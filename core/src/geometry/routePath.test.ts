import { encodePolyline } from './polyline';
import { createRoutePath } from './routePath';

const vertices = [
  { lat: 0, lng: 0 },
  { lat: 0, lng: 0.1 },
  { lat: 0.1, lng: 0.1 },
];
const path = createRoutePath({ polyline: encodePolyline(vertices), distanceM: 20_000 });

function createCoordinateMatcher(lat, lng) {
  return { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) };
}

describe('createRoutePath', () => {
  it.each([
    [-1, 0, 0],
    [5000, 0, 0.05],
    [15_000, 0.05, 0.1],
    [99_000, 0.1, 0.1],
  ])('locates %d m of the router distance at %d, %d', (distanceM, lat, lng) => {
    expect(path.getCoordinateAt(distanceM)).toEqual(createCoordinateMatcher(lat, lng));
  });

  it('slices with interpolated ends and the vertices between them', () => {
    expect(path.sliceBetween(5000, 15_000)).toEqual([
      createCoordinateMatcher(0, 0.05),
      vertices[1],
      createCoordinateMatcher(0.05, 0.1),
    ]);
  });

  it('slices the whole path without repeating a vertex', () => {
    expect(path.sliceBetween(0, 20_000)).toEqual(vertices);
  });

  it('locates the only vertex of a path of length 0', () => {
    const emptyPath = createRoutePath({ polyline: encodePolyline([vertices[1]]), distanceM: 0 });

    expect(emptyPath.getCoordinateAt(0)).toEqual(vertices[1]);
  });
});
