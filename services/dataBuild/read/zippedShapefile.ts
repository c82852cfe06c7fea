import { readFileSync } from 'node:fs';

import AdmZip from 'adm-zip';
import { open } from 'shapefile';

import { BuildError } from '@/services/dataBuild/BuildError';
import { messageOf } from '@/utils/general/errors';

/** How a .cpg names Windows-1252 or Latin-1. */
const WESTERN_CODE_PAGE = /1252|8859|latin/i;

export type Fields = Record<string, unknown>;

interface ZippedShapefile {
  /** The .prj file's well-known text, where there is one. */
  projection: string | null;
  modified: Date;
  features(): AsyncGenerator<GeoJSON.Feature<GeoJSON.Geometry | null, Fields>>;
}

/** Checks that the zip and its files are whole. Errors begin with `label`. */
export function openZippedShapefile(file: string, label = file): ZippedShapefile {
  const fail = (cause: string): never => {
    throw new BuildError(`${label}: ${cause}`);
  };
  const attempt = <T>(cause: string, work: () => T): T => {
    try {
      return work();
    } catch (error) {
      return fail(`${cause} (${messageOf(error)})`);
    }
  };

  const bytes = attempt('the file is missing or unreadable', () => readFileSync(file));
  const opening = bytes.toString('latin1', 0, 200);
  if (!opening.startsWith('PK')) {
    fail(/<(!doctype|html)/i.test(opening) ? 'this is a web page, not a zip' : 'this is not a zip');
  }
  const damaged = 'the zip is truncated or damaged';
  const entries = attempt(damaged, () => new AdmZip(bytes).getEntries());
  const find = (extension: string): AdmZip.IZipEntry | undefined =>
    entries.find(({ name }) => name.toLowerCase().endsWith(extension) && !name.startsWith('._'));
  const need = (extension: string): AdmZip.IZipEntry =>
    find(extension) ?? fail(`the zip holds no ${extension} file`);
  const unpack = (entry: AdmZip.IZipEntry): Buffer => attempt(damaged, () => entry.getData());

  const shp = unpack(need('.shp'));
  const dbf = unpack(need('.dbf'));
  const textIn = (extension: string): string | null => {
    const entry = find(extension);
    return entry ? unpack(entry).toString() : null;
  };
  const encoding = WESTERN_CODE_PAGE.test(textIn('.cpg') ?? '') ? 'windows-1252' : 'utf-8';
  // The reader stops quietly at the end of a short file, so hold each to the size in its header.
  if (shp.length < 100 || shp.length < shp.readUInt32BE(24) * 2) fail('its .shp is truncated');
  if (dbf.length < 32) fail('its .dbf is truncated');
  const rowCount = dbf.readUInt32LE(4);
  if (dbf.length < dbf.readUInt16LE(8) + rowCount * dbf.readUInt16LE(10)) {
    fail('its .dbf is truncated');
  }

  return {
    projection: textIn('.prj'),
    modified: need('.shp').header.time,
    async *features() {
      const unreadable = (error: unknown): never =>
        fail(`the shapefile cannot be read (${messageOf(error)})`);
      const source = await open(shp, dbf, { encoding }).catch(unreadable);
      let count = 0;
      for (; ; count++) {
        const { done, value } = await source.read().catch(unreadable);
        if (done) break;
        yield { ...value, properties: value.properties ?? {} };
      }
      if (count !== rowCount) fail(`it has ${count} shapes but ${rowCount} rows`);
    },
  };
}
