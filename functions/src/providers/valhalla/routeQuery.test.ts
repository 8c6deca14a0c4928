import { createRouteQuery } from './routeQuery';

const ENDPOINTS = [
  { lat: 49.4492, lng: 8.6732 },
  { lat: 49.3847, lng: 8.583 },
];

function createQuery(overrides) {
  const request = { topSpeedKmh: 100, avoidHighways: false, alternatives: true, ...overrides };
  return createRouteQuery(ENDPOINTS, request);
}

it.each([
  [45, false, 'motor_scooter', { top_speed: 45, exclude_highways: true }],
  [45.06, true, 'motor_scooter', { top_speed: 45, exclude_highways: true }],
  [46, true, 'motorcycle', { top_speed: 46, exclude_highways: true, use_highways: 0 }],
  [89, false, 'motorcycle', { top_speed: 89, exclude_highways: true, use_highways: 0 }],
  [90, true, 'motorcycle', { top_speed: 90, exclude_highways: true }],
  [90, false, 'motorcycle', { top_speed: 90 }],
])(
  'for topSpeedKmh %d and avoidHighways %s, uses %s with %j',
  (topSpeedKmh, avoidHighways, costing, options) => {
    const query = createQuery({ topSpeedKmh, avoidHighways });

    expect(query.costing).toBe(costing);
    expect(query.costing_options).toEqual({ [costing]: { ...options, use_tracks: 0 } });
  }
);

it('snaps a location to any road within 2 km when motorways are allowed', () => {
  expect(createQuery({ avoidHighways: false }).locations).toEqual([
    { lat: 49.4492, lon: 8.6732, search_cutoff: 2000 },
    { lat: 49.3847, lon: 8.583, search_cutoff: 2000 },
  ]);
});

it('snaps no location to a motorway or ramp when avoiding motorways', () => {
  const location = { search_filter: { max_road_class: 'trunk', exclude_ramp: true } };

  expect(createQuery({ avoidHighways: true }).locations).toMatchObject([location, location]);
});

it.each([
  [2, true],
  [0, false],
])('asks for %d alternates when alternatives is %s', (expectedCount, alternatives) => {
  expect(createQuery({ alternatives }).alternates).toBe(expectedCount);
});
