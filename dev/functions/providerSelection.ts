import { parseEngineUrl } from '../../functions/src/engineUrl';
import { createOpenMeteoProvider } from '../../functions/src/providers/open-meteo';
import { createOverpassProvider } from '../../functions/src/providers/overpass';
import { createPhotonProvider } from '../../functions/src/providers/photon';
import type { Providers } from '../../functions/src/providers/providers';
import { createValhallaProvider } from '../../functions/src/providers/valhalla';
import { fakeProviders } from '../fakes';
import { injectFaults } from '../fakes/faults';
import { parseFaults } from './faultVariables';

/** Uses the real adapter of each engine whose URL is set, and the fake of every other. */
export function selectProviders(environment: NodeJS.Dict<string>): Providers {
  function createIfConfigured(
    variableName: string,
    createProvider: (baseUrl: string) => Partial<Providers>
  ): Partial<Providers> {
    const value = environment[variableName];
    return value ? createProvider(parseEngineUrl(variableName, value)) : {};
  }

  const providers = {
    ...fakeProviders,
    ...createIfConfigured('VALHALLA_URL', createValhallaProvider),
    ...createIfConfigured('PHOTON_URL', createPhotonProvider),
    ...createIfConfigured('OPEN_METEO_URL', createOpenMeteoProvider),
    ...createIfConfigured('OVERPASS_URL', createOverpassProvider),
  };
  return injectFaults(providers, parseFaults(environment));
}
