import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BuildError } from '@/services/dataBuild/BuildError';
import { creditOf } from '@/services/dataBuild/credits';
import { BASE_MAP_FILE, type BaseMap, openBaseMap } from '@/services/dataBuild/read/baseMap';
import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import type { HeightTile } from '@/services/dataBuild/read/terrain/heightTiles';
import { readTerrain } from '@/services/dataBuild/read/terrain/readTerrain';
import type { Log } from '@/services/dataBuild/report';
import { sampleGround } from '@/services/dataBuild/sample/ground';
import { writeGround } from '@/services/dataBuild/sample/writeGround';
import { withTemporaryFolder } from '@/services/dataBuild/temporary';
import type { SourceCredit } from '@/utils/data/dataVersion';

interface Ground {
  heights: HeightTile[];
  baseMap: BaseMap | null;
  credits: SourceCredit[];
}

/** The terrain and the base map, either of which may be missing. */
export async function readGround(
  sources: string,
  namedBaseMap: string | null,
  log: Log,
): Promise<Ground> {
  if (sources === SAMPLE) {
    if (namedBaseMap) throw new BuildError('The sample is invented, so it takes no --base-map.');
    return withTemporaryFolder((folder) => readSampleGround(folder, log));
  }
  const file = namedBaseMap ?? path.join(sources, BASE_MAP_FILE);
  const baseMap = namedBaseMap || existsSync(file) ? openBaseMap(file) : null;
  const heights = await readTerrain(sources, log);
  const credits = [
    ...(baseMap ? [creditOf('baseMap', baseMap.date)] : []),
    ...(heights.length > 0 ? [creditOf('terrain', heights[0].date)] : []),
  ];
  return { heights, baseMap, credits };
}

/** The base map is held in memory, since it outlives its folder. */
async function readSampleGround(folder: string, log: Log): Promise<Ground> {
  writeGround(folder, sampleGround());
  const file = path.join(folder, BASE_MAP_FILE);
  const baseMap = openBaseMap(file, readFileSync(file));
  return { heights: await readTerrain(folder, log), baseMap, credits: [] };
}
