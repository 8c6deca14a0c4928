import { FAILURE, type Fault, type Faults, TIMEOUT } from '../fakes/faults';

function parseFault(environment: NodeJS.Dict<string>, name: string): Fault | undefined {
  const value = environment[name];
  if (!value) return undefined;
  if (value === 'fail') return FAILURE;
  if (value === 'timeout') return TIMEOUT;
  if (/^\d+$/.test(value)) return { delayMs: Number(value) };
  throw new RangeError(`${name} must be "fail", "timeout" or a delay in ms, received "${value}"`);
}

export function parseFaults(environment: NodeJS.Dict<string>): Faults {
  return {
    searchPlaces: parseFault(environment, 'GEOCODE_FAULT'),
    fetchNearestPlace: parseFault(environment, 'GEOCODE_FAULT'),
    fetchRoutes: parseFault(environment, 'ROUTE_FAULT'),
    fetchElevations: parseFault(environment, 'ELEVATION_FAULT'),
    fetchWeather: parseFault(environment, 'WEATHER_FAULT'),
    fetchChargers: parseFault(environment, 'CHARGERS_FAULT'),
  };
}
