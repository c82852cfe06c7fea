import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { linkAreas, separateIds } from '@/services/dataBuild/hierarchy';
import { inputKeyOf } from '@/services/dataBuild/inputKey';
import { writeGlyphs } from '@/services/dataBuild/map/glyphs';
import { writeTiles } from '@/services/dataBuild/map/tiles';
import { findNeighbours } from '@/services/dataBuild/neighbours';
import { replaceFolder } from '@/services/dataBuild/output';
import { choosePresets } from '@/services/dataBuild/presets';
import { readSources } from '@/services/dataBuild/readSources';
import { SAMPLE } from '@/services/dataBuild/sources/chooseSources';
import { writeDatabase } from '@/services/dataBuild/writeDatabase';
import { DATA_FILES, type DataManifest, type DataVersion } from '@/utils/dataVersion';
import { boxOf, type Vertex } from '@/utils/geometry/outline';
import { isEstimated, LEVELS } from '@/utils/townland';

export interface BuildOptions {
  /** A folder of the five townlands.ie zips, or SAMPLE. */
  sources: string;
  out: string;
  log: (line: string) => void;
}

export function buildData({ sources, out, log }: BuildOptions): Promise<DataManifest> {
  return replaceFolder(out, async (folder) => {
    const inputKey = inputKeyOf(sources);
    const { levels, credits, countyTable } = await readSources(sources, log);
    separateIds(levels);
    const areas = linkAreas(levels, countyTable);
    log('Finding neighbours');
    const neighbours = findNeighbours(levels.townland);
    const presets = choosePresets(areas, countyTable);

    log('Writing the database');
    const isSample = sources === SAMPLE;
    const dataVersion: DataVersion = {
      version: `${isSample ? SAMPLE : credits[0].date}-${inputKey.slice(0, 6)}`,
      builtAt: new Date().toISOString(),
      isSample,
      sources: credits,
    };
    const databaseFile = path.join(folder, DATA_FILES.database);
    writeDatabase(databaseFile, { areas, neighbours, presets, dataVersion });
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
      databaseMd5: createHash('md5').update(database).digest('hex'),
      databaseSha256: createHash('sha256').update(database).digest('base64'),
      tilesMd5: createHash('md5').update(tiles).digest('hex'),
      extent,
      start: isSample
        ? { lat: presets[0].lat, lon: presets[0].lon, label: presets[0].labelEn }
        : null,
      inputKey,
      estimatedCount: levels.townland.filter(isEstimated).length,
    };
    await writeFile(path.join(folder, DATA_FILES.manifest), JSON.stringify(manifest, null, 2));

    log(`Built ${out}`);
    const counts = {
      ...Object.fromEntries(LEVELS.map((level) => [`${level} areas`, levels[level].length])),
      'townlands with an Irish name': levels.townland.filter(({ nameGa }) => nameGa).length,
      'townlands with a Logainm id': levels.townland.filter(({ logainmId }) => logainmId).length,
      'townlands with an estimated boundary': manifest.estimatedCount,
      'pairs of neighbours': neighbours.length,
      presets: presets.length,
      'kB of database': Math.ceil(database.length / 1000),
      'kB of tiles': Math.ceil(tiles.length / 1000),
    };
    for (const [what, count] of Object.entries(counts)) {
      log(`${count.toLocaleString('en').padStart(9)} ${what.replace('_', ' ')}`);
    }
    return manifest;
  });
}
