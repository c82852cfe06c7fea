import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { digestOf } from '@/services/dataBuild/digest';
import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import type { Log } from '@/services/dataBuild/report';
import { extentOf } from '@/services/dataBuild/shape/land';
import type { Contents } from '@/services/dataBuild/write/contents';
import { writeGlyphs } from '@/services/dataBuild/write/map/glyphs';
import { writeTiles } from '@/services/dataBuild/write/map/tiles';
import { logSummary } from '@/services/dataBuild/write/summary';
import { writeDatabase } from '@/services/dataBuild/write/writeDatabase';
import {
  DATA_FILES,
  DATA_FORMAT,
  type DataManifest,
  type DataVersion,
} from '@/utils/data/dataVersion';
import { isEstimated } from '@/utils/data/townland';

/** Fills `folder` with the tiles, the glyphs, the database and the manifest that describes them. */
export async function writeBundle(
  folder: string,
  contents: Contents,
  log: Log,
): Promise<DataManifest> {
  const { areas, baseMap, terrain, presets, isSample, sources, inputKey } = contents;
  const fileOf = (part: keyof typeof DATA_FILES): string => path.join(folder, DATA_FILES[part]);

  writeTiles(fileOf('tiles'), contents, log);
  await writeGlyphs(folder);
  const tilesMd5 = digestOf([await readFile(fileOf('tiles'))]);

  log('Writing the database');
  // The input key knows nothing of what was fetched or added, so that counts by what it produced.
  const produced = [[...contents.meanings], terrain, ...areas].map((each) => JSON.stringify(each));
  const digest = digestOf([inputKey, tilesMd5, ...produced]);
  const dataVersion: DataVersion = {
    format: DATA_FORMAT,
    version: `${isSample ? SAMPLE : sources[0].date}-${digest.slice(0, 6)}`,
    builtAt: new Date().toISOString(),
    isSample,
    sources,
  };
  writeDatabase(fileOf('database'), contents, dataVersion);
  const database = await readFile(fileOf('database'));

  const manifest: DataManifest = {
    ...dataVersion,
    databaseMd5: digestOf([database]),
    databaseSha256: createHash('sha256').update(database).digest('base64'),
    databaseBytes: database.length,
    tilesMd5,
    extent: extentOf(areas),
    start: isSample
      ? {
          lat: presets[0].lat,
          lon: presets[0].lon,
          label: presets[0].labelEn,
          labelGa: presets[0].labelGa,
        }
      : null,
    inputKey,
    estimatedCount: areas.filter((area) => area.level === 'townland' && isEstimated(area)).length,
    hasTerrain: terrain.length > 0,
    hasBaseMap: baseMap !== null,
    hasOfficialSources: contents.hasOfficialSources,
    baseMapFile: contents.baseMapFile,
  };
  await writeFile(fileOf('manifest'), JSON.stringify(manifest, null, 2));
  logSummary(folder, contents, manifest, log);
  return manifest;
}
