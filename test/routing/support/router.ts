import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createValhallaProvider } from '../../../functions/src/providers/valhalla';

const ROUTING_DATA_DIR = process.env.ROUTING_DATA_DIR;
if (!ROUTING_DATA_DIR) {
  throw new Error(
    'ROUTING_DATA_DIR must name the directory of the regions; see docs/deployment.md'
  );
}

const ROUTER_SCRIPT_PATH = path.resolve(__dirname, '../../../dev/router/index.ts');

export function getRegionPath(regionName: string, fileName: string) {
  return path.join(ROUTING_DATA_DIR, regionName, fileName);
}

function waitForRouterUrl(routerProcess) {
  return new Promise<string>((resolve, reject) => {
    createInterface(routerProcess.stdout).on('line', (line) => {
      const url = line.match(/VALHALLA_URL=(\S+)/)?.[1];
      if (url) resolve(url);
    });
    routerProcess.on('exit', (code) => reject(new Error(`The router exited with code ${code}`)));
  });
}

/** Runs the `dev:router` command. Valhalla can confuse the tiles of two regions in one process. */
export async function startRouter(regionName: string) {
  const routerArguments = [
    getRegionPath(regionName, `${regionName}.osm.pbf`),
    `--elevation=${getRegionPath(regionName, 'elevation')}`,
    '--port=0',
  ];
  const routerProcess = spawn(
    process.execPath,
    ['--import=tsx', ROUTER_SCRIPT_PATH, ...routerArguments],
    { stdio: ['ignore', 'pipe', 'inherit'] }
  );

  const provider = createValhallaProvider(await waitForRouterUrl(routerProcess));
  return { provider, stop: () => routerProcess.kill() };
}
