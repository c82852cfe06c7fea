import { cpSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Asset } from 'expo-asset';

import { dataFailureOf } from '@/services/database/dataFailure';
import { openBundled } from '@/services/database/openBundled';
import { readManifest } from '@/services/dataBuild/write/output';

import { FOLDERS } from '../../support/folders';
import { CACHE_FOLDER, fileSystem, SQLITE_FOLDER, withEmptyPhone } from '../../support/phoneFiles';

jest.mock(
  'expo-file-system/legacy',
  () => jest.requireActual('../../support/phoneFiles').fileSystem,
);
jest.mock('expo-sqlite', () => jest.requireActual('../../support/phoneFiles').sqlite);
withEmptyPhone();

/** Launches an app that has the data in `folder` bundled, and counts its townlands. */
async function launch(folder = FOLDERS.district, manifest = readManifest(folder)) {
  // As on Android, where the file is first unpacked into the cache.
  jest.spyOn(Asset, 'loadAsync').mockImplementation(async () => {
    const unpacked = path.join(CACHE_FOLDER, `ExponentAsset-${manifest.databaseMd5}.db`);
    cpSync(path.join(folder, 'townlands.db'), unpacked);
    return [{ localUri: pathToFileURL(unpacked).href }];
  });
  fileSystem.copyAsync.mockClear();
  const db = await openBundled(manifest);
  await expect(db.execAsync('DELETE FROM Area')).rejects.toMatchObject({ code: 'SQLITE_READONLY' });
  const [{ count }] = await db.getAllAsync(
    "SELECT count(*) AS count FROM Area WHERE level = 'townland'",
    [],
  );
  await db.closeAsync();
  return { count, copies: fileSystem.copyAsync.mock.calls.length };
}

test('the first launch copies the database, and the next only checks it', async () => {
  expect([await launch(), await launch()]).toEqual([
    { count: 11, copies: 1 },
    { count: 11, copies: 0 },
  ]);
});

test.each([
  ['truncated', (file) => truncateSync(file, 9000)],
  [
    'flipped in one page',
    (file) =>
      writeFileSync(
        file,
        readFileSync(file).map((byte, i) => (i === 8000 ? ~byte : byte)),
      ),
  ],
  ['missing', (file) => rmSync(file)],
])('a copy that is %s is made again', async (_, spoil) => {
  await launch();
  spoil(path.join(SQLITE_FOLDER, readdirSync(SQLITE_FOLDER)[0]));
  expect(await launch()).toEqual({ count: 11, copies: 1 });
});

test('an interrupted first copy is made again', async () => {
  fileSystem.copyAsync.mockImplementationOnce(async ({ to }) =>
    writeFileSync(fileURLToPath(to), 'SQLite'),
  );
  expect(await launch()).toEqual({ count: 11, copies: 2 });
});

test("an update brings its own data and deletes the old copy, but not the user's database", async () => {
  await launch();
  writeFileSync(path.join(SQLITE_FOLDER, 'user.db'), '');
  expect(await launch(FOLDERS.sample)).toEqual({ count: 100, copies: 1 });
  expect(readdirSync(SQLITE_FOLDER)).toEqual([
    `townlands-${readManifest(FOLDERS.sample).databaseMd5}.db`,
    'user.db',
  ]);
});

test('it gives up when the bundled file is itself wrong or missing', async () => {
  await expect(launch(FOLDERS.sample, readManifest(FOLDERS.district))).rejects.toThrow('damaged');
  await expect(launch('nowhere', readManifest(FOLDERS.district))).rejects.toThrow('ENOENT');
});

test('spare copies go once the one in use is verified, and nothing else in the cache does', async () => {
  const others = ['ExponentAsset-f0.ttf', 'ExponentAsset-f1.mbtiles', 'history.db'];
  for (const name of [...others, 'ExponentAsset-old.db']) {
    writeFileSync(path.join(CACHE_FOLDER, name), '');
  }
  await launch();
  expect(readdirSync(CACHE_FOLDER)).toEqual(others);
});

test('a full phone is told from damage, is left no half copy, and recovers', async () => {
  const failureOf = (launching) => launching.catch(dataFailureOf);
  fileSystem.getFreeDiskStorageAsync.mockResolvedValueOnce(4096);
  fileSystem.copyAsync.mockImplementationOnce(async ({ to }) => {
    writeFileSync(fileURLToPath(to), 'SQLite');
    throw new Error('The file could not be copied');
  });
  expect(await failureOf(launch())).toBe('noRoom');
  expect([SQLITE_FOLDER, CACHE_FOLDER].flatMap((folder) => readdirSync(folder))).toEqual([]);
  expect(await failureOf(launch(FOLDERS.sample, readManifest(FOLDERS.district)))).toBe('damaged');
  expect(await launch()).toEqual({ count: 11, copies: 1 });
});
