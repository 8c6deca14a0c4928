import type { Providers } from '../../functions/src/providers/providers';
import { fakeChargerProvider } from './chargers';
import { fakeGeocodingProvider } from './geocoding';
import { fakeRoutingProvider } from './routing';
import { fakeWeatherProvider } from './weather';

/** Providers that answer from the demo region, without I/O. */
export const fakeProviders: Providers = {
  ...fakeGeocodingProvider,
  ...fakeRoutingProvider,
  ...fakeWeatherProvider,
  ...fakeChargerProvider,
};
