import { startStubServer } from '../../test/support/stubServer';
import { selectProviders } from './providerSelection';

const VERONA = { lat: 45.4384, lng: 10.9916 };

it.each([
  ['the real adapter', 'VALHALLA_URL', 1030],
  ['the fake', 'PHOTON_URL', 59],
])('takes elevations from %s when only %s is set', async (_, variableName, expectedM) => {
  const engine = await startStubServer({ body: { height: [1030] } });

  const providers = selectProviders({ [variableName]: engine.url });

  expect(await providers.fetchElevations({ points: [VERONA] })).toEqual([expectedM]);
});

it('injects the fault that a variable names', async () => {
  const elevations = selectProviders({ ELEVATION_FAULT: 'fail' }).fetchElevations({
    points: [VERONA],
  });

  await expect(elevations).rejects.toMatchObject({ code: 'upstreamError' });
});

it('rejects an unknown fault with the accepted values', () => {
  expect(() => selectProviders({ ROUTE_FAULT: 'slow' })).toThrow(
    'ROUTE_FAULT must be "fail", "timeout" or a delay in ms, received "slow"'
  );
});
