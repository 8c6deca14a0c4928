import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { Actor } from '@valhallajs/valhallajs';

import { listenOnLoopback } from './loopback';
import { createRouterServer } from './server';
import { buildTiles } from './tiles';

const USAGE = 'Usage: npm run dev:router -- FILE.osm.pbf [--elevation DIR] [--port 8002]';

function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'arrivolt-router-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  // A signal's default handler ends the process without the exit event.
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());
  return directory;
}

async function startRouter(): Promise<void> {
  const { positionals, values: options } = parseArgs({
    allowPositionals: true,
    options: { elevation: { type: 'string' }, port: { type: 'string', default: '8002' } },
  });
  const [extractPath] = positionals;
  if (!extractPath || positionals.length > 1) throw new Error(USAGE);

  console.log(`Building tiles from ${extractPath}`);
  if (!options.elevation) console.warn('Without --elevation, the app cannot estimate a route.');
  // realpathSync rejects a missing elevation directory, which Valhalla would ignore.
  const configPath = await buildTiles({
    extractPath: realpathSync(extractPath),
    elevationDirectory: options.elevation && realpathSync(options.elevation),
    outputDirectory: createTemporaryDirectory(),
  });

  const server = createRouterServer(await Actor.fromConfigFile(configPath));
  const baseUrl = await listenOnLoopback(server, Number(options.port));
  console.log(`Ready. In another terminal, run: VALHALLA_URL=${baseUrl} npm run dev`);
}

startRouter().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
