import path from 'node:path';

import { findLandmarks } from '@/services/dataBuild/enrich/landmarks';
import { applyLogainm } from '@/services/dataBuild/enrich/logainm/applyLogainm';
import { findNeighbours } from '@/services/dataBuild/enrich/neighbours';
import { choosePresets } from '@/services/dataBuild/enrich/presets';
import { inputKeyOf } from '@/services/dataBuild/inputKey';
import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import { type OfficialSources, readAreas } from '@/services/dataBuild/read/readAreas';
import { readGround } from '@/services/dataBuild/read/readGround';
import type { Log } from '@/services/dataBuild/report';
import { checkCover } from '@/services/dataBuild/shape/baseMapCover';
import { findLakes } from '@/services/dataBuild/shape/lakes';
import { shapeAreas } from '@/services/dataBuild/shape/shapeAreas';
import { cutTerrain } from '@/services/dataBuild/shape/terrain';
import { replaceFolder } from '@/services/dataBuild/write/output';
import { writeBundle } from '@/services/dataBuild/write/writeBundle';
import type { DataManifest } from '@/utils/data/dataVersion';

export interface BuildOptions {
  /** A source folder, or SAMPLE. */
  sources: string;
  out: string;
  /** An MBTiles file to use in place of the source folder's. */
  baseMap?: string;
  official?: OfficialSources;
  log: Log;
}

/** The whole data build. `out` is replaced only once every stage has succeeded. */
export async function buildData(options: BuildOptions): Promise<DataManifest> {
  const manifest = await replaceFolder(options.out, (folder) => runStages(folder, options));
  options.log(`Built ${options.out}`);
  return manifest;
}

async function runStages(folder: string, options: BuildOptions): Promise<DataManifest> {
  const { sources, official = {}, log } = options;
  const isSample = sources === SAMPLE;
  const baseMapFile = options.baseMap ? path.resolve(options.baseMap) : null;

  // Read
  const { heights, baseMap, credits: groundCredits } = await readGround(sources, baseMapFile, log);
  const inputKey = inputKeyOf(sources, baseMapFile);
  const read = await readAreas(sources, official, log);

  // Shape
  const { areas, credits } = shapeAreas(read, log);
  const townlands = areas.filter(({ level }) => level === 'townland');
  log('Cutting terrain and lakes');
  const terrain = cutTerrain(heights, townlands);
  if (baseMap) checkCover(baseMap, townlands);
  const lakes = findLakes(baseMap, townlands);

  // Enrich
  const key = !isSample && official.logainmKey;
  const logainm = key ? await applyLogainm(areas, key, log) : null;
  if (logainm) credits.push(logainm.credit);
  log('Finding neighbours and landmarks');
  const neighbours = findNeighbours(townlands);
  const landmarks = findLandmarks(baseMap, heights, townlands);
  const presets = choosePresets(areas, read.countyTable);

  // Write
  const meanings = logainm?.meanings ?? new Map();
  const contents = { areas, neighbours, presets, meanings, terrain, lakes, landmarks, baseMap };
  const origin = { isSample, inputKey, baseMapFile, hasOfficialSources: credits.length > 1 };
  const allCredits = [...credits, ...groundCredits];
  return writeBundle(folder, { ...contents, ...origin, sources: allCredits }, log);
}
