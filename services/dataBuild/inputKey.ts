import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE } from '@/services/dataBuild/read/chooseSources';
import { LEVEL_FILES } from '@/services/dataBuild/read/osmLevels';

const BUILD_CODE = [
  'services/dataBuild',
  'utils/geometry',
  'utils/map',
  'utils/search/fold.ts',
  'utils/general/format.ts',
  'utils/general/groups.ts',
];

/** Changes when the base source's files or the code that builds from them change. */
export function inputKeyOf(sources: string): string {
  const files = (sources === SAMPLE ? [] : Object.values(LEVEL_FILES)).map((name) => {
    const stats = statSync(path.join(sources, name), { throwIfNoEntry: false });
    return `${name} ${stats?.size} ${stats?.mtimeMs}`;
  });
  const code = BUILD_CODE.flatMap(filesIn).map((file) => readFileSync(file));
  return `${digestOf(files)}-${digestOf(code)}`;
}

export function haveSameFiles(a: string, b: string): boolean {
  return a.split('-')[0] === b.split('-')[0];
}

export function digestOf(pieces: (string | Buffer)[]): string {
  return pieces.reduce((hash, piece) => hash.update(piece), createHash('md5')).digest('hex');
}

function filesIn(entry: string): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .sort()
    .flatMap((name) => filesIn(path.join(entry, name)));
}
