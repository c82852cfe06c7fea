import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { type HeightTile, readHeightTile } from '@/services/dataBuild/read/terrain/heightTiles';
import type { Log } from '@/services/dataBuild/report';

/** Its name in a source folder. */
export const TERRAIN_FOLDER = 'terrain';

/** The tiles in the source folder. There are none if it has no terrain. */
export async function readTerrain(sourceFolder: string, log: Log): Promise<HeightTile[]> {
  const folder = path.join(sourceFolder, TERRAIN_FOLDER);
  const names = existsSync(folder) ? readdirSync(folder).sort() : [];
  const tiles = [];
  // macOS leaves a hidden ._ twin beside each file on some disks.
  const files = names.filter((name) => /^[^.].*\.tiff?$/i.test(name));
  if (files.length > 0) log(`Reading ${files.length} terrain tiles`);
  for (const name of files) tiles.push(await readHeightTile(path.join(folder, name)));
  return tiles;
}
