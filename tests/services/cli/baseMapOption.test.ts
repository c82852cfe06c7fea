import { cpSync, rmSync, utimesSync } from 'node:fs';
import path from 'node:path';

import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';
import { readManifest } from '@/services/dataBuild/write/output';

import { command } from '../../support/commands';
import { districtLevels } from '../../support/district';
import { FOLDERS, scratchFolder } from '../../support/folders';

const scratch = scratchFolder();

test('starting the app keeps the base map that --base-map named', async () => {
  const env = { TOWNLAND_SOURCES: scratch('in'), TOWNLAND_DATA: scratch('out') };
  const start = () => command('withData', ['--version'], { env });
  writeLevelZips(scratch('in'), districtLevels());
  cpSync(path.join(FOLDERS.districtSources, 'basemap.mbtiles'), scratch('own.mbtiles'));
  await command('data', ['--base-map', scratch('own.mbtiles')], { env });

  utimesSync(scratch('own.mbtiles'), 1, 1);
  expect((await start()).stdout).toContain('Built');
  rmSync(scratch('own.mbtiles'));
  expect((await start()).stdout).toContain('Keeping the data with a base map whose file has gone');
  expect(readManifest(scratch('out')).hasBaseMap).toBe(true);
});
