import { redactText } from './redaction';

it.each([
  ['No account for rider+1@example.com', 'No account for [redacted]'],
  ['Rejected Bearer abc.def', 'Rejected [redacted]'],
  ['Expired eyJhbGciOiJSUzI1NiJ9.eyJ1aWQiOiIxIn0.c2ln', 'Expired [redacted]'],
  [`Invalid refresh token ${'AMf-v'.repeat(20)}`, 'Invalid refresh token [redacted]'],
  ['No road at 49.4492, -8.6732', 'No road at [redacted], [redacted]'],
  ['Invalid query "Via Roma 12"', 'Invalid query [redacted]'],
  ['GET /search?q=Via+Roma&lang=it failed', 'GET /search[redacted] failed'],
  ['Cannot write /cache/Visit to Anna.gpx', 'Cannot write /cache/[redacted]'],
])('redacts %s', (text, expected) => {
  expect(redactText(text)).toBe(expected);
});

it.each(["Cannot read property 'legs' of undefined", 'POST /route returned status 502'])(
  'keeps %s',
  (text) => {
    expect(redactText(text)).toBe(text);
  }
);
