import { decodePolyline, encodePolyline } from '@arrivolt/core';

import { assembleRoutes } from './routeAssembly';

function createLeg(distanceM, latitudes = [45, 46]) {
  const polyline = encodePolyline(latitudes.map((lat) => ({ lat, lng: 11 })));
  return { polyline, distanceM, durationS: distanceM / 10, elevationsM: null, sections: [] };
}

it('uses the first alternative of a leg that has no k-th', () => {
  const routes = assembleRoutes([
    [createLeg(100), createLeg(110)],
    [createLeg(200), createLeg(210), createLeg(220)],
  ]);

  expect(routes.map((route) => route.legs.map((leg) => leg.distanceM))).toEqual([
    [100, 200],
    [110, 210],
    [100, 220],
  ]);
});

it('returns one route with the totals of its legs when no leg has an alternative', () => {
  const routes = assembleRoutes([[createLeg(100)], [createLeg(200)]]);

  expect(routes).toMatchObject([{ distanceM: 300, durationS: 30 }]);
});

it('joins the polylines of the legs in order', () => {
  const [route] = assembleRoutes([[createLeg(100, [45, 46])], [createLeg(200, [46, 47])]]);

  expect(decodePolyline(route.polyline).map(({ lat }) => lat)).toEqual([45, 46, 46, 47]);
});
