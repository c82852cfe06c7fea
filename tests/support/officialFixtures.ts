import { writeFileSync } from 'node:fs';

import { openDataFolder } from '@/services/cli/nodeDatabase';
import { zipShapefile } from '@/services/dataBuild/sample/writeShapefile';
import { DEFAULT_ACCURACY_M } from '@/services/dataBuild/shape/area';
import { project } from '@/utils/coordinates/projections';
import { areaHaOf, mapVertices, toShape } from '@/utils/geometry/outline';

import { command } from './commands';
import { FOLDERS } from './folders';

export function tailteRow(id, name, outline, fields = {}) {
  return { fields: { TD_ID: String(id), TD_ENGLISH: name, TD_GAEILGE: ' ', ...fields }, outline };
}

export function inGrid(rows, projection) {
  return rows.map(({ fields, outline }) => ({
    fields,
    outline: mapVertices(outline, ([lon, lat]) => project({ lat, lon }, projection)),
  }));
}

export function collectionOf(rows, members = {}) {
  const features = rows.map(({ fields, outline }) => ({
    type: 'Feature',
    properties: fields,
    geometry: outline && { type: 'MultiPolygon', coordinates: outline },
  }));
  return { type: 'FeatureCollection', ...members, features };
}

/** Writes a zipped shapefile or GeoJSON, by the file's ending, and returns its name. */
export function writeRows(file, rows) {
  if (file.endsWith('.zip')) zipShapefile(rows).writeZip(file);
  else writeFileSync(file, JSON.stringify(collectionOf(rows)));
  return file;
}

/** A townland as the build holds it after simplifying. `outline` is in whole units. */
export function shapedArea(id, nameEn, outline, facts = {}) {
  return {
    ...{ id, nameEn, nameGa: null, otherNames: [], logainmId: null },
    ...{ areaHa: areaHaOf(outline), accuracyM: DEFAULT_ACCURACY_M },
    ...toShape(outline),
    ...facts,
  };
}

export function buildDistrict(out, args, env = {}) {
  return command('data', ['--sources', FOLDERS.districtSources, '--out', out, ...args], { env });
}

/** A built folder's rows of Area, by id. */
export async function areasIn(folder) {
  const rows = await openDataFolder(folder).getAllAsync('SELECT * FROM Area', []);
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}
