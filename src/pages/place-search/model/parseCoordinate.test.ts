import { parseCoordinate } from './parseCoordinate';

function createExpectedResult(lat, lng) {
  return {
    status: 'valid',
    coordinate: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
  };
}

it.each([
  '49.4492, 8.6732',
  '49.4492,8.6732',
  ' 49.4492\t8.6732\n',
  '(49.4492, 8.6732)',
  '+49.4492 / +8.6732',
  '49,4492, 8,6732',
  '49,4492,8,6732',
  '49,4492 8,6732',
  '49,4492; 8,6732',
  '４９．４４９２，８．６７３２',
  '49.4492° N, 8.6732° E',
  '49,4492º N, 8,6732º E',
  '49.4492n8.6732e',
  'N 49.4492 E 8.6732',
  '8.6732 E, 49.4492 N',
  `49°26'57.1"N 8°40'23.5"E`,
  '49° 26′ 57,1″ N, 8° 40′ 23,5″ E',
  "N49° 26.952' E008° 40.392'",
  'geo:49.4492,8.6732?z=15',
  'https://www.google.com/maps/@49.4492,8.6732,15z',
  'https://www.google.com/maps/place/X/@49.1,8.1,15z/data=!3d49.4492!4d8.6732',
  'https://maps.apple.com/?ll=49.4492%2C8.6732',
])('reads %j', (text) => {
  expect(parseCoordinate(text, 'en')).toEqual(createExpectedResult(49.4492, 8.6732));
});

it.each(['-33.4489, -70.6693', '−33.4489, −70.6693', '33.4489° S, 70.6693° W'])(
  'reads %s as south and west',
  (text) => {
    expect(parseCoordinate(text, 'en')).toEqual(createExpectedResult(-33.4489, -70.6693));
  }
);

it.each([
  ['de', 3.7],
  ['es', -3.7],
])('reads O by the language %s', (language, expectedLng) => {
  expect(parseCoordinate('40,4° N, 3,7° O', language)).toEqual(
    createExpectedResult(40.4, expectedLng)
  );
});

it.each(['90.1, 8.6', '49.4, -180.1', "49°61' N, 8°40' E", '49.4 N, 8.6 N'])(
  'returns outOfRange for %s',
  (text) => {
    expect(parseCoordinate(text, 'en')).toEqual({ status: 'outOfRange' });
  }
);

it.each(['Via Roma 12, 37121', '49.4492', '49,4492', '114 55', 'A22', 'E45 N12'])(
  'returns null for %s',
  (text) => {
    expect(parseCoordinate(text, 'en')).toBeNull();
  }
);
