import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as esbuild from 'esbuild';

/** The cloud build installs these. It cannot install a workspace, so the rest is bundled. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];
const NODE_VERSION = '22';

const { values: options } = parseArgs({
  options: { entry: { type: 'string' }, outdir: { type: 'string' }, watch: { type: 'boolean' } },
});

const lockfile = JSON.parse(
  await readFile(new URL('../package-lock.json', import.meta.url), 'utf8')
);
const manifest = {
  private: true,
  main: 'index.js',
  engines: { node: NODE_VERSION },
  dependencies: Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, lockfile.packages[`node_modules/${name}`].version])
  ),
};
await mkdir(options.outdir, { recursive: true });
await writeFile(path.join(options.outdir, 'package.json'), JSON.stringify(manifest, null, 2));

const buildOptions = {
  entryPoints: [options.entry],
  outfile: path.join(options.outdir, manifest.main),
  bundle: true,
  external: EXTERNAL_PACKAGES,
  platform: 'node',
  target: `node${NODE_VERSION}`,
  logLevel: 'warning',
};

if (options.watch) {
  const context = await esbuild.context(buildOptions);
  await context.watch();
} else {
  await esbuild.build(buildOptions);
}
