import { existsSync } from 'node:fs';
import path from 'node:path';

import { BuildError } from '@/services/dataBuild/BuildError';
import type { Fields } from '@/services/dataBuild/read/features/fields';
import { readRows } from '@/services/dataBuild/read/features/readRows';
import { openShapefile } from '@/services/dataBuild/read/features/shapefile';
import { readOsmRecord } from '@/services/dataBuild/read/osm/record';
import type { Log } from '@/services/dataBuild/report';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { joinRows } from '@/services/dataBuild/shape/polygons';
import { simplifyAreas } from '@/services/dataBuild/shape/simplify';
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
  log: Log,
): Promise<{ areas: ShapedArea[]; modified: Date }> {
  const file = levelFileIn(folder, level);
  log(`Reading ${path.basename(file)}`);
  const shapefile = openShapefile(file);
  const rows = await readRows(
    shapefile,
    (first) => {
      checkLevel(file, first, level);
      return (fields) => readOsmRecord(fields, level);
    },
    log,
  );
  return { areas: joinRows(simplifyAreas(rows)), modified: shapefile.modified };
}

/** The zip, or else what unzipping it leaves: a folder or a bare shapefile. */
export function levelFileIn(folder: string, level: Level): string {
  const zip = path.join(folder, LEVEL_FILES[level]);
  return ['.zip', '', '.shp'].map((end) => zip.replace(/\.zip$/, end)).find(existsSync) ?? zip;
}

function checkLevel(file: string, fields: Fields, level: Level): void {
  const found = TELLING_FIELDS.find(([, field]) => field in fields)?.[0];
  if (found === level) return;
  const guess = found ? `those of ${LEVEL_FILES[found]}` : 'not those of a townlands.ie download';
  throw new BuildError(`${file}: this is the wrong file; its fields are ${guess}`);
}
