import { decodePolyline, encodePolyline } from './polyline';

const polyline = '_p~iF~ps|U_ulLnnqC';
const coordinates = [
  { lat: 38.5, lng: -120.2 },
  { lat: 40.7, lng: -120.95 },
];

describe('polyline', () => {
  it('encodes with precision 5', () => {
    expect(encodePolyline(coordinates)).toBe(polyline);
  });

  it('decodes with precision 5 by default', () => {
    expect(decodePolyline(polyline)).toEqual(coordinates);
  });

  it('decodes with a given precision', () => {
    expect(decodePolyline(polyline, 6)[0]).toEqual({ lat: 3.85, lng: -12.02 });
  });
});
