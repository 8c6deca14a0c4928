import { encodePolyline } from '@arrivolt/core';

export const VERONA = { lat: 45.4384, lng: 10.9916 };
export const LAZISE = { lat: 45.505, lng: 10.7392 };
export const WEATHER_POINT = { ...VERONA, forecastAt: '2030-05-01T09:00:00.000Z' };

/** A valid body for every endpoint. */
export const REQUEST_BODIES = {
  '/geocode': { query: 'Lazise' },
  '/reverseGeocode': VERONA,
  '/route': {
    waypoints: [VERONA, LAZISE],
    avoidHighways: true,
    alternatives: true,
    topSpeedKmh: 45,
  },
  '/elevation': { points: [VERONA] },
  '/weather': { points: [WEATHER_POINT] },
  '/chargers': { polyline: encodePolyline([VERONA, LAZISE]), withinM: 200 },
  '/sync': { lastSyncAt: null, records: [] },
  '/deleteCloudData': {},
};
