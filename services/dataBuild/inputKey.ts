import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE } from '@/services/dataBuild/sources/chooseSources';
import { LEVEL_FILES } from '@/services/dataBuild/sources/osmLevels';

const BUILD_CODE = ['services/dataBuild', 'utils/geometry', 'utils/map', 'utils/fold.ts'];

/** Changes when the source files or the code that builds from them change. */
export function inputKeyOf(sources: string): string {
  const hash = createHash('md5');
  for (const file of BUILD_CODE.flatMap(filesIn)) hash.update(readFileSync(file));
  for (const name of sources === SAMPLE ? [] : Object.values(LEVEL_FILES)) {
    const stats = statSync(path.join(sources, name), { throwIfNoEntry: false });
    hash.update(`${name} ${stats?.size} ${stats?.mtimeMs}`);
  }
  return hash.digest('hex');
}

function filesIn(entry: string): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .sort()
    .flatMap((name) => filesIn(path.join(entry, name)));
}
