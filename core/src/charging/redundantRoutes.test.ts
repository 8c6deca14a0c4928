import { dropDivertedRoutes } from './redundantRoutes';

const DIRECT_ROUTES = [{ distanceM: 72_000 }, { distanceM: 93_000 }];

it.each([
  ['drops a diverted breach beside an ok route', 'ok', 'belowReserve', 72_200, 1],
  ['keeps a diverted route that is ok', 'ok', 'ok', 72_200, 2],
  ['keeps a breach on its own roads', 'ok', 'belowReserve', 93_400, 2],
  ['keeps a diverted breach when no route is ok', 'unreachable', 'belowReserve', 72_200, 2],
])('%s', (_title, firstStatus, status, distanceM, expectedRouteCount) => {
  const routes = [
    { status: firstStatus, distanceM: 72_300 },
    { status, distanceM },
  ];

  expect(dropDivertedRoutes(routes, DIRECT_ROUTES)).toHaveLength(expectedRouteCount);
});
