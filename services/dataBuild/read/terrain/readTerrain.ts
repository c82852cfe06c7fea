import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { downloadFolder } from '@/services/dataBuild/read/chooseSources';
import { DownloadError } from '@/services/dataBuild/read/network/download';
import { downloadTerrain } from '@/services/dataBuild/read/terrain/copernicus';
import { type HeightTile, readHeightTile } from '@/services/dataBuild/read/terrain/heightTiles';
import type { Log } from '@/services/dataBuild/report';

/** Its name in a source folder. */
export const TERRAIN_FOLDER = 'terrain';

/** The source folder's tiles, if any. Downloaded boundaries get downloaded terrain, all or none. */
export async function readTerrain(sourceFolder: string, log: Log): Promise<HeightTile[]> {
  const folder = path.join(sourceFolder, TERRAIN_FOLDER);
  try {
    if (sourceFolder === downloadFolder()) await downloadTerrain(folder, log);
  } catch (error) {
    if (!(error instanceof DownloadError)) throw error;
    log(error.message);
    log('The terrain download failed. The compass works without it; `npm run data` tries again.');
    return [];
  }

  // macOS leaves a hidden ._ twin beside each file on some disks.
  const names = (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => /^[^.].*\.tiff?$/i.test(name))
    .sort();
  if (names.length > 0) log('Reading the terrain');
  const tiles = [];
  for (const name of names) tiles.push(await readHeightTile(path.join(folder, name)));
  return tiles;
}
