import { execFile } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { omit } from 'es-toolkit/object';
import { z } from 'zod';

/** The default configuration points these at files that this build does not create. */
const UNUSED_MJOLNIR_KEYS = [
  'admin',
  'landmarks',
  'tile_extract',
  'timezone',
  'traffic_extract',
  'transit_dir',
  'transit_feeds_dir',
];

const configSchema = z.looseObject({ mjolnir: z.record(z.string(), z.unknown()) });

interface TileOptions {
  extractPath: string;
  elevationDirectory: string | undefined;
  outputDirectory: string;
}

async function runValhallaTool(toolArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['--no', '--', 'valhalla', ...toolArguments],
    { maxBuffer: Infinity }
  );
  return stdout;
}

async function createConfig({ elevationDirectory, outputDirectory }: TileOptions): Promise<object> {
  const defaultConfig = await runValhallaTool([
    'build_config',
    `--mjolnir-tile-dir=${path.join(outputDirectory, 'tiles')}`,
    `--additional-data-elevation=${elevationDirectory ?? ''}`,
    '--service-limits-allow-hard-exclusions=true',
  ]);
  const { mjolnir, statsd, ...otherSections } = configSchema.parse(JSON.parse(defaultConfig));
  return { ...otherSections, mjolnir: omit(mjolnir, UNUSED_MJOLNIR_KEYS) };
}

/** Returns the path of the configuration file that serves the tiles. */
export async function buildTiles(options: TileOptions): Promise<string> {
  const configPath = path.join(options.outputDirectory, 'valhalla.json');
  await writeFile(configPath, JSON.stringify(await createConfig(options)));
  await runValhallaTool(['build_tiles', '--config', configPath, options.extractPath]);

  // The package's command exits with code 0 when the tool crashes.
  const fileNames = await readdir(options.outputDirectory, { recursive: true });
  if (!fileNames.some((fileName) => fileName.endsWith('.gph'))) {
    throw new Error(
      `Valhalla built no tiles: ${options.extractPath} must be an OSM PBF file with roads`
    );
  }
  return configPath;
}
