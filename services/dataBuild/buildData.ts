import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { applyLogainm } from '@/services/dataBuild/enrich/logainm/applyLogainm';
import { findNeighbours } from '@/services/dataBuild/enrich/neighbours';
import { choosePresets } from '@/services/dataBuild/enrich/presets';
import { digestOf, inputKeyOf } from '@/services/dataBuild/inputKey';
import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import { type OfficialSources, readAreas } from '@/services/dataBuild/read/readAreas';
import { type Log, logCounts } from '@/services/dataBuild/report';
import type { Area, ByLevel } from '@/services/dataBuild/shape/area';
import { shapeAreas } from '@/services/dataBuild/shape/shapeAreas';
import { writeGlyphs } from '@/services/dataBuild/write/map/glyphs';
import { writeTiles } from '@/services/dataBuild/write/map/tiles';
import { replaceFolder } from '@/services/dataBuild/write/output';
import { writeDatabase } from '@/services/dataBuild/write/writeDatabase';
import { DATA_FILES, type DataManifest, type DataVersion } from '@/utils/data/dataVersion';
import { isEstimated, LEVELS } from '@/utils/data/townland';
import { boxOf, type Vertex } from '@/utils/geometry/outline';

interface BuildOptions {
  /** A folder of the five townlands.ie zips, or SAMPLE. */
  sources: string;
  out: string;
  official?: OfficialSources;
  log: Log;
}

export function buildData({
  sources,
  out,
  official = {},
  log,
}: BuildOptions): Promise<DataManifest> {
  return replaceFolder(out, async (folder) => {
    const inputKey = inputKeyOf(sources);
    const isSample = sources === SAMPLE;
    const read = await readAreas(sources, official, log);
    const { areas, credits } = shapeAreas(read, log);
    const logainm =
      official.logainmKey && !isSample ? await applyLogainm(areas, official.logainmKey, log) : null;
    if (logainm) credits.push(logainm.credit);
    const meanings = logainm?.meanings ?? new Map<string, string>();
    const levels = Object.fromEntries(
      LEVELS.map((level) => [level, areas.filter((area) => area.level === level)]),
    ) as ByLevel<Area>;
    log('Finding neighbours');
    const neighbours = findNeighbours(levels.townland);
    const presets = choosePresets(areas, read.countyTable);

    log('Writing the database');
    // The input key knows nothing of the official sources, so they count by what they produced.
    const produced = credits.length > 1 ? [credits, [...meanings], ...areas] : [];
    const digest = digestOf([inputKey, ...produced.map((each) => JSON.stringify(each))]);
    const dataVersion: DataVersion = {
      version: `${isSample ? SAMPLE : credits[0].date}-${digest.slice(0, 6)}`,
      builtAt: new Date().toISOString(),
      isSample,
      sources: credits,
    };
    const databaseFile = path.join(folder, DATA_FILES.database);
    writeDatabase(databaseFile, { areas, neighbours, presets, meanings, dataVersion });
    const database = await readFile(databaseFile);

    log('Cutting map tiles');
    const extent = boxOf(
      areas.flatMap(({ minX, minY, maxX, maxY }): Vertex[] => [
        [minX, minY],
        [maxX, maxY],
      ]),
    );
    writeTiles(path.join(folder, DATA_FILES.tiles), levels, extent);
    await writeGlyphs(folder);
    const tiles = await readFile(path.join(folder, DATA_FILES.tiles));

    const manifest: DataManifest = {
      ...dataVersion,
      databaseMd5: digestOf([database]),
      databaseSha256: createHash('sha256').update(database).digest('base64'),
      tilesMd5: digestOf([tiles]),
      extent,
      start: isSample
        ? { lat: presets[0].lat, lon: presets[0].lon, label: presets[0].labelEn }
        : null,
      inputKey,
      estimatedCount: levels.townland.filter(isEstimated).length,
    };
    await writeFile(path.join(folder, DATA_FILES.manifest), JSON.stringify(manifest, null, 2));

    log(`Built ${out}`);
    logCounts(log, {
      ...Object.fromEntries(
        LEVELS.map((level) => [`${level.replace('_', ' ')} areas`, levels[level].length]),
      ),
      'townlands with an Irish name': levels.townland.filter(({ nameGa }) => nameGa).length,
      'townlands with a Logainm id': levels.townland.filter(({ logainmId }) => logainmId).length,
      'townlands with an estimated boundary': manifest.estimatedCount,
      'pairs of neighbours': neighbours.length,
      presets: presets.length,
      'kB of database': Math.ceil(database.length / 1000),
      'kB of tiles': Math.ceil(tiles.length / 1000),
    });
    return manifest;
  });
}
