import { z } from 'zod';

import { startServer, startStubServer } from '../../../test/support/stubServer';
import { createUpstreamClient, parseUpstreamResponse } from './upstream';

async function fetchValue(baseUrl, request = {}) {
  const response = await createUpstreamClient('Engine', baseUrl)('/value', request);
  return parseUpstreamResponse(response, z.object({ value: z.number() }));
}

it.each(['/engine', '/engine/'])('keeps the path %s of the base URL', async (basePath) => {
  const server = await startStubServer({ body: { value: 1 } });

  await fetchValue(server.url + basePath);

  expect(server.requests[0].path).toBe('/engine/value');
});

it.each([
  ['the headers', () => {}],
  ['the end of the body', (_request, response) => response.write('{"value":')],
])('rejects with upstreamTimeout while it waits for %s', async (_, listener) => {
  const baseUrl = await startServer(listener);

  const result = fetchValue(baseUrl, { signal: AbortSignal.timeout(50) });

  await expect(result).rejects.toMatchObject({ code: 'upstreamTimeout' });
});

it('rejects with upstreamError when the connection drops', async () => {
  const baseUrl = await startServer((request) => request.socket.destroy());

  await expect(fetchValue(baseUrl)).rejects.toMatchObject({ code: 'upstreamError' });
});

it.each([
  [{ status: 400, body: { value: 1 } }, 'Engine responded with HTTP 400'],
  [{ status: 503, body: '<html>Busy</html>' }, 'Engine responded with HTTP 503'],
  [{ body: '{"value":nan}' }, 'Engine responded with an invalid body'],
  [{ body: { value: 'Via Roma 10' } }, 'Engine responded with an invalid body'],
])('rejects %j with a message that quotes neither query nor body', async (reply, message) => {
  const server = await startStubServer(reply);

  const result = fetchValue(server.url, { query: { q: 'Via Roma 10' } });

  await expect(result).rejects.toMatchObject({ code: 'upstreamError', message });
});
