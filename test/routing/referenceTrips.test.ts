import { PLACES } from './support/places';
import { MOPED, MOTORCYCLE, planWithProviders } from './support/planning';
import { startRouter } from './support/router';

const PROFILES = {
  moped: { vehicle: MOPED },
  motorcycle: { vehicle: MOTORCYCLE },
  avoiding: { vehicle: MOTORCYCLE, avoidMotorways: true },
};

/** Region, origin, destination, profile, distanceKm, climbM, descentM, from Valhalla 3.9.2. */
const REFERENCE_TRIPS = [
  ['heidelberg', 'dossenheim', 'schwetzingen', 'moped', 13.7, 0, 15],
  ['heidelberg', 'dossenheim', 'schwetzingen', 'motorcycle', 17.1, 11, 26],
  ['heidelberg', 'dossenheim', 'schwetzingen', 'avoiding', 15.8, 0, 15],
  ['heidelberg', 'friedrichsfeld', 'bruchhausen', 'moped', 13.2, 0, 0],
  ['heidelberg', 'friedrichsfeld', 'bruchhausen', 'motorcycle', 14.3, 0, 0],
  ['heidelberg', 'friedrichsfeld', 'bruchhausen', 'avoiding', 14.3, 0, 0],
  ['heidelberg', 'edingen', 'gaiberg', 'moped', 18.6, 365, 178],
  ['heidelberg', 'edingen', 'gaiberg', 'motorcycle', 18.8, 365, 178],
  ['heidelberg', 'edingen', 'gaiberg', 'avoiding', 18.8, 365, 178],
  ['heidelberg', 'oftersheim', 'peterstal', 'moped', 21.1, 188, 17],
  ['heidelberg', 'oftersheim', 'peterstal', 'motorcycle', 21.5, 216, 45],
  ['heidelberg', 'oftersheim', 'peterstal', 'avoiding', 21.5, 216, 45],
  ['andorra', 'santJulia', 'pasDeLaCasa', 'moped', 33.4, 1180, 12],
  ['andorra', 'santJulia', 'pasDeLaCasa', 'motorcycle', 32.7, 1168, 0],
  ['andorra', 'santJulia', 'pasDeLaCasa', 'avoiding', 32.7, 1168, 0],
  ['andorra', 'encamp', 'laMassana', 'moped', 8.3, 71, 114],
  ['andorra', 'encamp', 'laMassana', 'motorcycle', 8.3, 71, 114],
  ['andorra', 'encamp', 'laMassana', 'avoiding', 8.3, 71, 114],
  ['andorra', 'elSerrat', 'pasDeLaCasa', 'moped', 40.2, 906, 411],
  ['andorra', 'elSerrat', 'pasDeLaCasa', 'motorcycle', 40.2, 906, 411],
  ['andorra', 'elSerrat', 'pasDeLaCasa', 'avoiding', 40.2, 906, 411],
  ['andorra', 'ordino', 'canillo', 'moped', 16.0, 368, 123],
  ['andorra', 'ordino', 'canillo', 'motorcycle', 16.0, 368, 123],
  ['andorra', 'ordino', 'canillo', 'avoiding', 16.0, 368, 123],
];

const routers = {};

beforeAll(async () => {
  routers.heidelberg = await startRouter('heidelberg');
  routers.andorra = await startRouter('andorra');
});

afterAll(() => {
  Object.values(routers).forEach((router) => router.stop());
});

it.each(REFERENCE_TRIPS)(
  'matches the reference in %s from %s to %s with profile %s',
  async (region, origin, destination, profile, distanceKm, climbM, descentM) => {
    const coordinates = [PLACES[origin], PLACES[destination]];

    const [route] = await planWithProviders(
      routers[region].provider,
      coordinates,
      PROFILES[profile]
    );

    expect(Math.abs(route.distanceM / (distanceKm * 1000) - 1)).toBeLessThanOrEqual(0.01);
    expect(Math.abs(route.legs[0].climbM - climbM)).toBeLessThanOrEqual(15);
    expect(Math.abs(route.legs[0].descentM - descentM)).toBeLessThanOrEqual(15);
  }
);
