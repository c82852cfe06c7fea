import { open } from 'shapefile';

import { BuildError } from '@/services/dataBuild/BuildError';
import { systemOfWkt } from '@/services/dataBuild/read/features/coordinateSystem';
import type { FeatureFile } from '@/services/dataBuild/read/features/featureFile';
import { type Part, partsOf } from '@/services/dataBuild/read/features/shapefileParts';
import { messageOf } from '@/utils/general/errors';

/** How a .cpg names each encoding that Irish is saved in. With no .cpg, it is UTF-8. */
const ENCODINGS: [RegExp, string][] = [
  [/^$|utf-?8|65001/i, 'utf-8'],
  [/1252$|8859.?15?$|latin.?1$/i, 'windows-1252'],
];
/** The first byte of a row that an editor has deleted but left in the file. */
const DELETED = 0x2a;

/** Opens a zip, a folder or a bare .shp, and checks that its files are whole. */
export function openShapefile(file: string, label = file): FeatureFile {
  const fail = (what: string, cause?: unknown): never => {
    throw new BuildError(`${label}: ${what}`, { cause });
  };
  const parts = partsOf(file, label);
  const need = (extension: string): Part =>
    parts[extension] ?? fail(`its shapefile has no ${extension} file`);
  const [shp, dbf] = [need('.shp').read(), need('.dbf').read()];
  const [prj, cpg] = ['.prj', '.cpg'].map((each) => parts[each]?.read().toString().trim() ?? '');
  const encoding =
    ENCODINGS.find(([name]) => name.test(cpg))?.[1] ??
    fail(`its .cpg names the encoding ${cpg}, which cannot be read. Save the file as UTF-8.`);

  // The reader stops quietly at the end of a short file, so hold each to the size in its header.
  if (shp.length < 100 || shp.length < shp.readUInt32BE(24) * 2) fail('its .shp is truncated');
  if (dbf.length < 32) fail('its .dbf is truncated');
  const rowCount = dbf.readUInt32LE(4);
  const startOfRow = (row: number): number => dbf.readUInt16LE(8) + row * dbf.readUInt16LE(10);
  if (dbf.length < startOfRow(rowCount)) fail('its .dbf is truncated');

  return {
    label,
    system: prj ? systemOfWkt(label, prj) : null,
    modified: need('.shp').modified,
    async *features() {
      const unreadable = (error: unknown): never =>
        fail(`the shapefile cannot be read (${messageOf(error)})`, error);
      const source = await open(shp, dbf, { encoding }).catch(unreadable);
      let count = 0;
      for (; ; count++) {
        const { done, value } = await source.read().catch(unreadable);
        if (done) break;
        if (dbf[startOfRow(count)] !== DELETED) yield value;
      }
      if (count !== rowCount) fail(`it has ${count} shapes but ${rowCount} rows`);
    },
  };
}
