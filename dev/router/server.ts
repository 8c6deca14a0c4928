import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

import type { Actor } from '@valhallajs/valhallajs';
import { z } from 'zod';

const ACTION_BY_PATH: Record<string, 'route' | 'height'> = {
  '/route': 'route',
  '/height': 'height',
};

const querySchema = z.record(z.string(), z.unknown());
const valhallaErrorSchema = z.object({ code: z.int(), httpCode: z.int(), message: z.string() });

interface Reply {
  status: number;
  body: object;
}

/** Uses the error body of Valhalla's own HTTP service. */
function createErrorReply(error: unknown): Reply {
  const { data } = valhallaErrorSchema.safeParse(error);
  return {
    status: data?.httpCode ?? 500,
    body: { error_code: data?.code, error: data?.message ?? String(error) },
  };
}

async function runAction(actor: Actor, request: IncomingMessage): Promise<Reply> {
  const action = ACTION_BY_PATH[request.url ?? ''];
  if (!action) return { status: 404, body: { error: 'POST /route or /height' } };
  const query = querySchema.parse(await json(request));
  return { status: 200, body: await actor[action](query) };
}

/** The npm package has only the in-process `Actor`, and no HTTP service. */
export function createRouterServer(actor: Actor): Server {
  return createServer(async (request, response) => {
    const { status, body } = await runAction(actor, request).catch(createErrorReply);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
}
