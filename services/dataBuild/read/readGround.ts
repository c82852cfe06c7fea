import { existsSync } from 'node:fs';
import path from 'node:path';

import { BuildError } from '@/services/dataBuild/BuildError';
import { BASE_MAP_FILE, type BaseMap, openBaseMap } from '@/services/dataBuild/read/baseMap';
import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import type { HeightTile } from '@/services/dataBuild/read/terrain/heightTiles';
import { readTerrain } from '@/services/dataBuild/read/terrain/readTerrain';
import type { Log } from '@/services/dataBuild/report';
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
  if (sources === SAMPLE && namedBaseMap) {
    throw new BuildError('The sample is invented, so it takes no --base-map.');
  }
  const file = namedBaseMap ?? path.join(sources, BASE_MAP_FILE);
  const baseMap = namedBaseMap || existsSync(file) ? openBaseMap(file) : null;
  return { heights: await readTerrain(sources, log), baseMap, credits: [] };
}
