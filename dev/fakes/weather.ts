import type { WeatherProvider } from '../../functions/src/providers/providers';

export const fakeWeatherProvider: WeatherProvider = {
  async fetchWeather({ points }) {
    return points.map(() => ({ tempC: 12, windKmh: 6, windDirDeg: 340 }));
  },
};
