import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { digestOf } from '@/services/dataBuild/digest';
import { BASE_MAP_FILE } from '@/services/dataBuild/read/baseMap';
import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import { LEVEL_FILES } from '@/services/dataBuild/read/osm/levels';
import { TERRAIN_FOLDER } from '@/services/dataBuild/read/terrain/readTerrain';

/** Of what the build reads in a source folder, zipped or not. */
const SOURCE_NAMES = [...Object.values(LEVEL_FILES), TERRAIN_FOLDER, BASE_MAP_FILE].map(stemOf);
/** A download in progress, SQLite's side files and Finder's notes. */
const PASSING = /\.part-|-(wal|shm|journal)$|^\./;

/** Changes when the source folder's files, the base map or the code that builds from them change. */
export function inputKeyOf(sources: string, baseMapFile: string | null): string {
  const names = sources !== SAMPLE && existsSync(sources) ? readdirSync(sources).sort() : [];
  const files = names
    .filter((name) => SOURCE_NAMES.includes(stemOf(name)))
    .map((name) => path.join(sources, name));
  const stamps = [...files, ...(baseMapFile ? [baseMapFile] : [])].flatMap(stampsOf);
  return `${digestOf(stamps)}-${digestOf([buildCode()])}`;
}

export function haveSameFiles(a: string, b: string): boolean {
  return a.split('-')[0] === b.split('-')[0];
}

function stemOf(name: string): string {
  return path.parse(name).name;
}

function stampsOf(entry: string): string[] {
  const name = path.basename(entry);
  const stats = statSync(entry, { throwIfNoEntry: false });
  if (!stats || PASSING.test(name)) return [];
  if (!stats.isDirectory()) return [`${name} ${stats.size} ${stats.mtimeMs}`];
  return readdirSync(entry)
    .sort()
    .flatMap((each) => stampsOf(path.join(entry, each)));
}

/** All of the project's code that the build imports, with no comments. */
function buildCode(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'buildData.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    minify: true,
    write: false,
    logLevel: 'silent',
  });
  return outputFiles[0].text;
}
