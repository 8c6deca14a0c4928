import { PLACES } from './support/places';
import { MOTORCYCLE, planWithProviders } from './support/planning';
import { startRouter } from './support/router';

let router;

beforeAll(async () => {
  router = await startRouter('andorra');
});

afterAll(() => {
  router?.stop();
});

it('does not count the mountain above a tunnel as climb', async () => {
  const coordinates = [PLACES.pasDeLaCasa, PLACES.santJulia];

  const [route] = await planWithProviders(router.provider, coordinates, { vehicle: MOTORCYCLE });

  expect(route.legs[0].climbM).toBeLessThan(50);
  expect(Math.abs(route.legs[0].descentM - 1170)).toBeLessThanOrEqual(15);
});

it('returns the terrain elevation of each point, and null outside the data', async () => {
  const points = [
    { lat: 42.5069, lng: 1.5212 },
    { lat: 10, lng: 10 },
  ];

  expect(await router.provider.fetchElevations({ points })).toEqual([1030, null]);
});
