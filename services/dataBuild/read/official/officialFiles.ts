import { statSync } from 'node:fs';

import { BuildError } from '@/services/dataBuild/BuildError';
import { readGeoJson } from '@/services/dataBuild/read/geoJson';
import type { Publisher } from '@/services/dataBuild/read/official/publishers';
import {
  type Outlines,
  readOutlines,
  type Row,
} from '@/services/dataBuild/read/official/readOutlines';
import { openZippedShapefile } from '@/services/dataBuild/read/zippedShapefile';
import { type Log, logLists } from '@/services/dataBuild/report';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { simplifyAreas } from '@/services/dataBuild/shape/simplify';
import { localDateOf } from '@/utils/general/format';

/** Degrees on the Irish Grid's datum look like WGS84's, and lie some 60 m from them. */
const OLD_DEGREES = /^\s*GEOGCS.*TM[67]5|EPSG:+(4299|4300)\b/;

export interface OfficialFiles {
  outlines: ShapedArea[];
  /** The date of each publisher's oldest file. */
  dates: Map<Publisher, string>;
}

export async function readOfficialFiles(files: string[], log: Log): Promise<OfficialFiles> {
  const read: (Outlines & { date: string })[] = [];
  for (const file of new Set(files)) {
    log(`Reading ${file}`);
    read.push(await readFile(file));
  }
  logLists(log, { 'rows with no id, name or outline': read.flatMap(({ skipped }) => skipped) });
  const newestFirst = [...read].sort((a, b) => b.date.localeCompare(a.date));
  return {
    // All together, so that an edge which two files share is simplified once.
    outlines: simplifyAreas(read.flatMap(({ areas }) => areas)),
    dates: new Map(newestFirst.map(({ publisher, date }) => [publisher, date])),
  };
}

async function readFile(file: string): Promise<Outlines & { date: string }> {
  const { rows, system, modified } = open(file);
  if (OLD_DEGREES.test(system)) {
    throw new BuildError(`${file}: its degrees are not WGS84's. Save the file in WGS84 or ITM.`);
  }
  return { ...(await readOutlines(file, rows)), date: localDateOf(modified) };
}

function open(file: string): { rows: Row[] | AsyncIterable<Row>; system: string; modified: Date } {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new BuildError(`${file}: there is no such file.`);
  if (/\.zip$/i.test(file)) {
    const { features, projection, modified } = openZippedShapefile(file);
    return { rows: features(), system: projection ?? '', modified };
  }
  const { features, crs } = readGeoJson(file);
  return { rows: features, system: JSON.stringify(crs ?? ''), modified: stats.mtime };
}
