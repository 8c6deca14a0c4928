import { once } from 'node:events';
import type { Server } from 'node:http';

import { z } from 'zod';

const HOST = '127.0.0.1';

/** Returns the server's base URL. Port 0 selects a free port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<string> {
  await once(server.listen(port, HOST), 'listening');
  const address = z.object({ port: z.int() }).parse(server.address());
  return `http://${HOST}:${address.port}`;
}
