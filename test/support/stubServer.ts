import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';

import { listenOnLoopback } from '../../dev/router/loopback';

interface StubRequest {
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A string `body` is sent as it is, and any other as JSON. */
interface StubReply {
  status?: number;
  body: unknown;
}

type Responder = StubReply | ((request: StubRequest) => StubReply | Promise<StubReply>);

const openServers = new Set<ReturnType<typeof createServer>>();

afterAll(() => {
  for (const server of openServers) server.close().closeAllConnections();
});

/** Returns the base URL of a loopback server that closes after the file's tests. */
export function startServer(listener: RequestListener) {
  const server = createServer(listener);
  openServers.add(server);
  return listenOnLoopback(server);
}

/** Stands in for an engine, and records the requests that it receives. */
export async function startStubServer(responder: Responder) {
  const requests: StubRequest[] = [];

  const url = await startServer(async (incoming, response) => {
    const { pathname, searchParams } = new URL(incoming.url, url);
    const request = {
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);

    const { status = 200, body } =
      typeof responder === 'function' ? await responder(request) : responder;
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  return { url, requests };
}
