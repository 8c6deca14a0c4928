import { limitRouteDistance } from './routeLimits';

/** One degree of latitude is 111 km. */
function fetchRoutes(latitudes, legDistancesM = []) {
  const routes = [{ legs: legDistancesM.map((distanceM) => ({ distanceM })) }];
  const waypoints = latitudes.map((lat) => ({ lat, lng: 11 }));
  return limitRouteDistance(async () => routes)({ waypoints });
}

it('accepts four legs of 500 km', async () => {
  const routes = await fetchRoutes([40, 44, 48, 52, 56], [500_000, 500_000, 500_000, 500_000]);

  expect(routes).toHaveLength(1);
});

it.each([
  ['a leg over 500 km in a straight line', [40, 41, 46], [], 1],
  ['a leg over 500 km by road', [40, 44], [500_001], 0],
  ['a trip over 2,000 km', [40, 44, 48, 52, 56, 60], [], 4],
])('rejects %s', async (_, latitudes, legDistancesM, legIndex) => {
  const routes = fetchRoutes(latitudes, legDistancesM);

  await expect(routes).rejects.toMatchObject({ code: 'routeTooLong', legIndex });
});
