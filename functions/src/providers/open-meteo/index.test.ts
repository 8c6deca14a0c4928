import { startStubServer } from '../../../../test/support/stubServer';
import { createOpenMeteoProvider } from '.';

function createPoint(time, lat = 45.4) {
  return { lat, lng: 11, forecastAt: `2030-05-01T${time}:00.000Z` };
}

function createForecast(overrides = {}) {
  return {
    hourly: {
      time: ['2030-05-01T09:00', '2030-05-01T10:00'],
      temperature_2m: [0, 14],
      wind_speed_10m: [0, 20],
      wind_direction_10m: [360, 270],
      ...overrides,
    },
  };
}

async function fetchWeather(responder, points) {
  const { url, requests } = await startStubServer(responder);
  return { weather: await createOpenMeteoProvider(url).fetchWeather({ points }), requests };
}

it('asks for all points in one request, limited to their hours', async () => {
  const points = [createPoint('09:50', 45.4), createPoint('09:10', 45.9)];

  const { requests } = await fetchWeather({ body: [createForecast(), createForecast()] }, points);

  expect(requests.map((request) => request.query)).toEqual([
    {
      latitude: '45.40000,45.90000',
      longitude: '11.00000,11.00000',
      hourly: 'temperature_2m,wind_speed_10m,wind_direction_10m',
      wind_speed_unit: 'kmh',
      start_hour: '2030-05-01T09:00',
      end_hour: '2030-05-01T10:00',
    },
  ]);
});

it.each([
  ['09:29', { tempC: 0, windKmh: 0, windDirDeg: 360 }],
  ['09:31', { tempC: 14, windKmh: 20, windDirDeg: 270 }],
  ['13:00', null],
])('answers %s with the forecast of the nearest hour, %j', async (time, expected) => {
  const { weather } = await fetchWeather({ body: createForecast() }, [createPoint(time)]);

  expect(weather).toEqual([expected]);
});

it.each(['temperature_2m', 'wind_speed_10m', 'wind_direction_10m'])(
  'returns null only for the point whose %s is null',
  async (variableName) => {
    const body = [createForecast({ [variableName]: [null, null] }), createForecast()];

    const { weather } = await fetchWeather({ body }, [createPoint('10:00'), createPoint('10:00')]);

    expect(weather).toEqual([null, { tempC: 14, windKmh: 20, windDirDeg: 270 }]);
  }
);

it('keeps the order of points that take several requests', async () => {
  const latitudes = Array.from({ length: 150 }, (_, index) => index / 2);
  const returnLatitudeAsTemperature = ({ query }) => ({
    body: query.latitude.split(',').map((lat) => createForecast({ temperature_2m: [Number(lat)] })),
  });
  const points = latitudes.map((lat) => createPoint('09:00', lat));

  const { weather, requests } = await fetchWeather(returnLatitudeAsTemperature, points);

  expect(requests).toHaveLength(2);
  expect(weather.map(({ tempC }) => tempC)).toEqual(latitudes);
});

it('rejects a response with fewer forecasts than points', async () => {
  const points = [createPoint('09:00'), createPoint('10:00')];

  const result = fetchWeather({ body: [createForecast()] }, points);

  await expect(result).rejects.toMatchObject({ code: 'upstreamError' });
});
