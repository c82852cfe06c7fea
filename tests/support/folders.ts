import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

declare const { afterEach, beforeEach }: typeof import('@jest/globals');

export const FOLDERS = {
  districtSources: 'build/test/district-sources',
  district: 'build/test/district',
  districtWeb: 'build/test/district-web',
  sample: 'build/test/sample',
  sampleWeb: 'build/test/sample-web',
};

/** Call at the top of a test file. Gives paths in a folder that is new for each test. */
export function scratchFolder() {
  let folder: string;
  beforeEach(() => void (folder = mkdtempSync(path.join(tmpdir(), 'townland-test-'))));
  afterEach(() => rmSync(folder, { recursive: true, force: true }));
  return (...names: string[]) => path.join(folder, ...names);
}
