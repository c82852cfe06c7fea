import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import AdmZip from 'adm-zip';

import { BuildError } from '@/services/dataBuild/BuildError';
import { messageOf } from '@/utils/general/errors';

export interface Part {
  name: string;
  modified: Date;
  read(): Buffer;
}

/** The files of the one shapefile in a zip, in a folder or beside a .shp, by extension. */
export function partsOf(file: string, label: string): Partial<Record<string, Part>> {
  if (!existsSync(file)) throw new BuildError(`${label}: the file is missing`);
  const isBare = isShp(file);
  const folder = isBare ? path.dirname(file) : statSync(file).isDirectory() && file;
  // macOS adds a ._ file beside each one that it zips or copies.
  const all = (folder ? filesIn(folder) : entriesIn(file, label)).filter(
    ({ name }) => !path.basename(name).startsWith('._'),
  );
  const shps = isBare ? [path.basename(file)] : all.map(({ name }) => name).filter(isShp);
  if (shps.length === 0) throw new BuildError(`${label}: it holds no .shp file`);
  if (shps.length > 1) {
    throw new BuildError(
      `${label}: it holds more than one shapefile: ${shps.sort().join(' and ')}. Keep only the one to use.`,
    );
  }
  const stemOf = (name: string): string => name.replace(/\.[^.]*$/, '').toLowerCase();
  return Object.fromEntries(
    all
      .filter(({ name }) => stemOf(name) === stemOf(shps[0]))
      .map((part) => [path.extname(part.name).toLowerCase(), part]),
  );
}

function isShp(name: string): boolean {
  return /\.shp$/i.test(name);
}

function filesIn(folder: string): Part[] {
  return readdirSync(folder).map((name) => ({
    name,
    get modified() {
      return statSync(path.join(folder, name)).mtime;
    },
    read: () => readFileSync(path.join(folder, name)),
  }));
}

function entriesIn(file: string, label: string): Part[] {
  const bytes = readFileSync(file);
  const opening = bytes.toString('latin1', 0, 200);
  if (!opening.startsWith('PK')) {
    const what = /<(!doctype|html)/i.test(opening) ? 'a web page, not a zip' : 'not a zip';
    throw new BuildError(`${label}: this is ${what}`);
  }
  function unzip<T>(work: () => T): T {
    try {
      return work();
    } catch (cause) {
      const message = `${label}: the zip is truncated or damaged (${messageOf(cause)})`;
      throw new BuildError(message, { cause });
    }
  }
  return unzip(() => new AdmZip(bytes).getEntries()).map((entry) => ({
    name: entry.entryName,
    modified: entry.header.time,
    read: () => unzip(() => entry.getData()),
  }));
}
