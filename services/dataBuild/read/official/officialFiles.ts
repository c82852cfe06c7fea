import { statSync } from 'node:fs';

import { BuildError } from '@/services/dataBuild/BuildError';
import type { FeatureFile } from '@/services/dataBuild/read/features/featureFile';
import { openGeoJson } from '@/services/dataBuild/read/features/geoJson';
import { openShapefile } from '@/services/dataBuild/read/features/shapefile';
import type { Publisher } from '@/services/dataBuild/read/official/publishers';
import { type Outlines, readOutlines } from '@/services/dataBuild/read/official/readOutlines';
import type { Log } from '@/services/dataBuild/report';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { simplifyAreas } from '@/services/dataBuild/shape/simplify';
import { localDateOf } from '@/utils/general/format';

export interface OfficialFiles {
  outlines: ShapedArea[];
  /** The date of each publisher's oldest file. */
  dates: Map<Publisher, string>;
}

export async function readOfficialFiles(files: string[], log: Log): Promise<OfficialFiles> {
  const read: (Outlines & { date: string })[] = [];
  for (const file of new Set(files)) {
    log(`Reading ${file}`);
    const opened = open(file);
    read.push({ ...(await readOutlines(opened, log)), date: localDateOf(opened.modified) });
  }
  const newestFirst = [...read].sort((a, b) => b.date.localeCompare(a.date));
  return {
    // All together, so that an edge which two files share is simplified once.
    outlines: simplifyAreas(read.flatMap(({ areas }) => areas)),
    dates: new Map(newestFirst.map(({ publisher, date }) => [publisher, date])),
  };
}

function open(file: string): FeatureFile {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) throw new BuildError(`${file}: there is no such file.`);
  return stats.isDirectory() || /\.(zip|shp)$/i.test(file)
    ? openShapefile(file)
    : openGeoJson(file);
}
