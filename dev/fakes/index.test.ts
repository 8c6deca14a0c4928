import { fakeProviders } from '.';

const VERONA = { lat: 45.4384, lng: 10.9916 };
const LAZISE = { lat: 45.505, lng: 10.7392 };
const RIVA = { lat: 45.8878, lng: 10.8432 };
const TRENTO = { lat: 46.0679, lng: 11.1211 };
const VENICE = { lat: 45.4408, lng: 12.3155 };

function fetchRoutes(waypoints, overrides = {}) {
  const request = { waypoints, avoidHighways: true, alternatives: true, topSpeedKmh: 120 };
  return fakeProviders.fetchRoutes({ ...request, ...overrides });
}

function getMaxSpeedKmh(route) {
  const sections = route.legs.flatMap((leg) => leg.sections);
  return Math.round(
    Math.max(...sections.map(({ distanceM, durationS }) => (distanceM / durationS) * 3.6))
  );
}

describe('fetchRoutes', () => {
  it('offers three routes for the demo trip', async () => {
    const routes = await fetchRoutes([VERONA, LAZISE, RIVA]);

    expect(routes.map((route) => Math.round(route.distanceM / 1000))).toEqual([72, 102, 93]);
  });

  it('offers one route without alternatives', async () => {
    expect(await fetchRoutes([LAZISE, RIVA], { alternatives: false })).toHaveLength(1);
  });

  it.each([
    [110, { avoidHighways: false }],
    [55, { avoidHighways: true }],
    [45, { topSpeedKmh: 45 }],
  ])('reaches %d km/h with %j', async (expectedSpeedKmh, overrides) => {
    const [route] = await fetchRoutes([VERONA, TRENTO], overrides);

    expect(getMaxSpeedKmh(route)).toBe(expectedSpeedKmh);
  });

  it('follows the elevations of the places on the way', async () => {
    const [route] = await fetchRoutes([LAZISE, VERONA]);

    const { elevationsM } = route.legs[0];
    expect([elevationsM[0], Math.max(...elevationsM), elevationsM.at(-1)]).toEqual([76, 127, 59]);
  });

  it('joins two points of one place by a straight line', async () => {
    const [route] = await fetchRoutes([VERONA, { ...VERONA, lat: 45.4474 }]);

    expect(route.distanceM).toBeCloseTo(1000, -1);
  });

  it('rejects a point outside the region with noRoadNearby', async () => {
    const routes = fetchRoutes([LAZISE, VERONA, VENICE]);

    await expect(routes).rejects.toMatchObject({ code: 'noRoadNearby', legIndex: 1 });
  });
});

describe('searchPlaces', () => {
  it.each([
    ['SALO', 'Salò'],
    ['sant’ambrogio', "Sant'Ambrogio di Valpolicella"],
    ['garda riva', 'Riva del Garda'],
    ['garda', 'Garda'],
    ['ve', 'Verona'],
  ])('ranks first for "%s" the place %s', async (query, expectedLabel) => {
    const [place] = await fakeProviders.searchPlaces({ query, locationBias: VERONA });

    expect(place.label).toBe(expectedLabel);
  });

  it.each(['Paris', '?'])('finds nothing for "%s"', async (query) => {
    expect(await fakeProviders.searchPlaces({ query })).toEqual([]);
  });
});

describe('fetchNearestPlace', () => {
  it('returns null outside the region', async () => {
    expect(await fakeProviders.fetchNearestPlace(VENICE)).toBeNull();
  });
});

describe('fetchChargers', () => {
  it('returns the chargers beside the route', async () => {
    const [{ polyline }] = await fetchRoutes([VERONA, LAZISE]);

    const chargers = await fakeProviders.fetchChargers({ polyline, withinM: 2000 });

    expect(chargers.map((charger) => charger.id)).toEqual(['demo-bussolengo', 'demo-lazise']);
  });
});
