import { parseEngineUrl } from './engineUrl';

it.each(['https://example.com/valhalla', 'http://127.0.0.1:8002'])('accepts %s', (url) => {
  expect(parseEngineUrl('VALHALLA_URL', url)).toBe(url);
});

it.each(['', 'example.com', 'localhost:8002'])('names the variable whose value is %j', (url) => {
  expect(() => parseEngineUrl('VALHALLA_URL', url)).toThrow('VALHALLA_URL');
});
