import { execFileSync } from 'node:child_process';
import {
  appendFileSync,
  cpSync,
  mkdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { inputKeyOf } from '@/services/dataBuild/inputKey';

import { scratchFolder } from '../../support/folders';

const scratch = scratchFolder();

test.each([
  ['townlands.zip', true],
  ['townlands.dbf', true],
  ['baronies/baronies.shp', true],
  ['terrain/tile.tif', true],
  ['basemap.mbtiles', true],
  ['named.mbtiles', true],
  ['notes.txt', false],
  ['terrain/tile.tif.part-1-0123abcd', false],
])('whether a new %s changes the key: %s', (name, isChanged) => {
  const keyNow = () => inputKeyOf(scratch(), scratch('named.mbtiles'));
  const before = keyNow();
  mkdirSync(path.dirname(scratch(name)), { recursive: true });
  writeFileSync(scratch(name), 'x');
  expect(keyNow() !== before).toBe(isChanged);
});

test('the key follows the code that the build imports, and no other', () => {
  for (const name of ['services', 'utils', 'tsconfig.json']) {
    cpSync(name, scratch(name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), scratch('node_modules'));
  const script = "require('./services/dataBuild/inputKey.ts').inputKeyOf('sample', null)";
  const keyNow = () =>
    execFileSync(process.execPath, ['--import', 'tsx', '-p', script], {
      cwd: scratch(),
    }).toString();
  const before = keyNow();

  appendFileSync(scratch('utils/strings/common.ts'), 'console.log(1);\n');
  expect(keyNow()).toBe(before);

  const imported = scratch('utils/data/townland.ts');
  writeFileSync(imported, readFileSync(imported, 'utf8').replace('_M = 100', '_M = 99'));
  expect(keyNow()).not.toBe(before);
});
