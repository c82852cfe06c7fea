import path from 'node:path';

import { BuildError } from '@/services/dataBuild/BuildError';
import { readOsmRecord } from '@/services/dataBuild/read/osmRecord';
import { type Fields, openZippedShapefile } from '@/services/dataBuild/read/zippedShapefile';
import { type SourceArea, toPreciseOutline } from '@/services/dataBuild/shape/area';
import type { Level } from '@/utils/data/townland';

export const LEVEL_FILES: Record<Level, string> = {
  townland: 'townlands.zip',
  civil_parish: 'civil_parishes.zip',
  barony: 'baronies.zip',
  county: 'counties.zip',
  province: 'provinces.zip',
};

/** Each level's file has a field that the levels above it lack, in this order. */
const TELLING_FIELDS: [Level, string][] = [
  ['townland', 'CP_OSM_ID'],
  ['civil_parish', 'CO_OSM_IDS'],
  ['barony', 'CO_OSM_ID'],
  ['county', 'NAME_TAG'],
  ['province', 'NAME'],
];

export async function readOsmLevel(
  folder: string,
  level: Level,
): Promise<{ areas: SourceArea[]; modified: Date }> {
  const file = path.join(folder, LEVEL_FILES[level]);
  const shapefile = openZippedShapefile(file);
  const areas = new Map<string, SourceArea>();
  let row = 0;
  for await (const { properties, geometry } of shapefile.features()) {
    if (row++ === 0) checkLevel(file, properties, level);
    const facts = readOsmRecord(properties, level);
    if (!facts) throw new BuildError(`${file}: row ${row} has no OSM_ID or no name`);
    if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') {
      throw new BuildError(`${file}: ${facts.nameEn} (row ${row}) has no outline`);
    }
    const [lon, lat] = (
      geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates[0]
    )[0][0];
    if (!(Math.abs(lon) <= 180 && Math.abs(lat) <= 90)) {
      throw new BuildError(`${file}: its coordinates are not WGS84 longitudes and latitudes`);
    }
    // An area in several parts may come as several rows.
    const outline = [...(areas.get(facts.id)?.outline ?? []), ...toPreciseOutline(geometry)];
    areas.set(facts.id, { ...facts, outline });
  }
  if (areas.size === 0) throw new BuildError(`${file}: it has no rows`);
  return { areas: [...areas.values()], modified: shapefile.modified };
}

function checkLevel(file: string, fields: Fields, level: Level): void {
  const found = TELLING_FIELDS.find(([, field]) => field in fields)?.[0];
  if (found === level) return;
  const guess = found ? `those of ${LEVEL_FILES[found]}` : 'not those of a townlands.ie download';
  throw new BuildError(`${file}: this is the wrong file; its fields are ${guess}`);
}
