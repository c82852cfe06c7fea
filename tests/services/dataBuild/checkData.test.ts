import { cpSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { needSoundData } from '@/services/dataBuild/checkData';
import { digestOf } from '@/services/dataBuild/digest';
import { readManifest } from '@/services/dataBuild/write/output';

import { command } from '../../support/commands';
import { FOLDERS, scratchFolder } from '../../support/folders';

const scratch = scratchFolder();
beforeEach(() => cpSync(FOLDERS.district, scratch(), { recursive: true }));

const edit = (changes) =>
  writeFileSync(
    scratch('townlands.json'),
    JSON.stringify({ ...readManifest(scratch()), ...changes }),
  );
const dropTable = () => new Sqlite(scratch('townlands.db')).exec('DROP TABLE Neighbour').close();

test('whole data passes', () => {
  expect(needSoundData(scratch())).toEqual(readManifest(FOLDERS.district));
});

test.each([
  ['has format 1', () => edit({ format: undefined })],
  ['has format 99', () => edit({ format: 99 })],
  ['lacks bold.pbf', () => rmSync(scratch('bold.pbf'))],
  ['damaged tiles.mbtiles', () => truncateSync(scratch('tiles.mbtiles'), 100)],
  ['damaged townlands.db', dropTable],
  [
    'lacks the column Neighbour.areaKey',
    () => {
      dropTable();
      edit({ databaseMd5: digestOf([readFileSync(scratch('townlands.db'))]) });
    },
  ],
  ['holds no built data', () => truncateSync(scratch('townlands.json'), 10)],
])('it is refused with "%s"', (cause, spoil) => {
  spoil();
  expect(() => needSoundData(scratch())).toThrow(cause);
});

test('a release refuses damaged data, and starting the app builds it again', async () => {
  const env = { TOWNLAND_DATA: scratch(), TOWNLAND_SOURCES: FOLDERS.districtSources };
  dropTable();
  expect((await command('release', [], { env })).stderr).toContain('damaged townlands.db');
  await command('withData', ['--version'], { env });
  expect(() => needSoundData(scratch())).not.toThrow();
});
