import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { loadSettings } from '@/services/userData/settings';
import { createUserData } from '@/services/userData/userData';
import { userFile } from '@/services/userData/userFile';
import { createVisitLog } from '@/services/visits/visitLog';

import { sqlite, SQLITE_FOLDER, withEmptyPhone } from '../../support/phoneFiles';
import { manyVisitsSql, visitNumber } from '../../support/userDatabase';

jest.mock(
  'expo-file-system/legacy',
  () => jest.requireActual('../../support/phoneFiles').fileSystem,
);
jest.mock('expo-sqlite', () => jest.requireActual('../../support/phoneFiles').sqlite);
withEmptyPhone();

const FILE = path.join(SQLITE_FOLDER, 'user.db');

async function launch(visitCount = 0) {
  const userData = createUserData(userFile);
  const settings = await loadSettings(userData);
  const log = createVisitLog(userData);
  for (let i = 0; i < visitCount; i++) await log.add(visitNumber(i));
  const close = userData.close;
  return { userData, settings, log, close, problem: userData.problem.getState };
}

test('settings survive a relaunch', async () => {
  await (await launch()).settings.change({ compassMode: false, uiLanguage: 'ga' });
  expect((await launch()).settings.store.getState()).toMatchObject({
    compassMode: false,
    uiLanguage: 'ga',
    recordVisits: true,
  });
});

test('a full disk is reported, loses nothing stored, and passes', async () => {
  const { userData, log, problem } = await launch();
  await userData.run((db) => db.execAsync('PRAGMA max_page_count = 1'));
  let stored = 0;
  while (stored < 1000 && (await log.add(visitNumber(stored)))) stored++;
  expect(problem()).toBe('full');
  expect(await log.latest(1000)).toHaveLength(stored);
  expect(await log.add(visitNumber(stored))).toBe(true);
});

test('a corrupt database is set aside with a message, and only “Clear all” deletes it', async () => {
  mkdirSync(SQLITE_FOLDER, { recursive: true });
  writeFileSync(FILE, 'Secretfield, but no longer a database');
  const first = await launch(1);
  expect([first.problem(), (await first.log.latest(9)).length]).toEqual(['corrupt', 1]);

  const second = await launch();
  await second.log.remove((await second.log.latest(1))[0].id);
  expect([second.problem(), readdirSync(SQLITE_FOLDER)]).toEqual([
    null,
    [expect.stringMatching(/^damaged-/), 'user.db'],
  ]);
  await second.log.clear();
  expect(readdirSync(SQLITE_FOLDER)).toEqual(['user.db']);
});

test('damage found later, in the visits, keeps the settings', async () => {
  const first = await launch(3);
  await first.settings.change({ recordVisits: false });
  await first.close();
  writeFileSync(FILE, readFileSync(FILE).fill(0xff, 3 * 4096));

  const second = await launch();
  expect([await second.log.latest(9), second.problem()]).toEqual([[], 'corrupt']);
  await second.close();
  expect((await launch()).settings.store.getState().recordVisits).toBe(false);
});

describe('a damaged database', () => {
  async function damaged(damage, settings = { recordVisits: false, uiLanguage: 'ga' }) {
    const first = await launch();
    await first.userData.run((db) => db.execAsync(manyVisitsSql(2000)));
    await first.settings.change(settings);
    await first.close();
    writeFileSync(FILE, damage(readFileSync(FILE)));
  }
  const pageOf = (bytes, text) => Math.floor(bytes.indexOf(text) / 4096) * 4096;
  const onePage = (bytes) => {
    const at = pageOf(bytes, 'Secretfield 1500');
    return bytes.fill(0xff, at, at + 4096);
  };
  const namesIn = async (log) => (await log.latest(9999)).map(({ nameEn }) => nameEn);

  test('with nothing readable leaves recording off, at later launches too', async () => {
    await damaged((bytes) => bytes.fill(0, 0, 100));
    const first = await launch();
    expect([first.problem(), first.settings.store.getState().recordVisits]).toEqual([
      'corrupt',
      false,
    ]);
    await first.close();
    expect((await launch()).settings.store.getState().recordVisits).toBe(false);
  });

  test('with one bad page loses only that page’s visits, and recording stays on', async () => {
    await damaged(onePage, { uiLanguage: 'ga' });
    const { log, problem, settings } = await launch();
    const names = await namesIn(log);
    expect(names.length).toBeGreaterThan(2000 - 30);
    expect([problem(), names[0], names.includes('Secretfield 1500')]).toEqual([
      'corrupt',
      'Secretfield 2000',
      false,
    ]);
    expect(settings.store.getState()).toMatchObject({ recordVisits: true, uiLanguage: 'ga' });
  });

  test('that was cut short gives up what is left', async () => {
    await damaged((bytes) => bytes.subarray(0, pageOf(bytes, 'Secretfield 1500')));
    // better-sqlite3 turns on SQLite's defensive mode, which expo-sqlite does not.
    const { exec } = Sqlite.prototype;
    const spy = jest.spyOn(Sqlite.prototype, 'exec').mockImplementation(function (sql) {
      return exec.call(this.unsafeMode(), sql);
    });
    const { log, settings } = await launch();
    spy.mockRestore();
    expect((await namesIn(log)).length).toBeGreaterThan(1500 - 30);
    expect(settings.store.getState()).toMatchObject({ recordVisits: false, uiLanguage: 'ga' });
  });

  test('is carried over at the next launch, if the app was killed just after setting it aside', async () => {
    await damaged(onePage);
    await userFile.setAside();
    const { log, settings } = await launch();
    expect((await namesIn(log)).length).toBeGreaterThan(2000 - 30);
    expect(settings.store.getState()).toMatchObject({ recordVisits: false, uiLanguage: 'ga' });
  });

  test('of format 1 is carried over too', async () => {
    mkdirSync(SQLITE_FOLDER, { recursive: true });
    copyFileSync('tests/fixtures/user-format-1.db', FILE);
    await userFile.setAside();
    expect(await namesIn((await launch()).log)).toEqual([
      'Derryatober',
      'Derryatober',
      'Gortnashee',
    ]);
  });

  test('is not assumed from “malformed JSON”, and a garbled choice to record is taken as off', async () => {
    const { userData, log, problem, close } = await launch(2);
    await userData.run((db) =>
      db.execAsync("INSERT INTO Setting VALUES ('recordVisits', 'fal?e')"),
    );
    await userData.run((db) => db.getAllAsync('SELECT json(json) FROM Setting', []));
    expect([problem(), readdirSync(SQLITE_FOLDER), (await log.latest(9)).length]).toEqual([
      'failed',
      ['user.db'],
      2,
    ]);
    await close();
    expect((await launch()).settings.store.getState().recordVisits).toBe(false);
  });
});

test('closing lets earlier writes finish, and opens nothing again', async () => {
  const { log, close } = await launch();
  const [wasAdded] = await Promise.all([log.add(visitNumber(1)), close()]);
  expect([wasAdded, await log.add(visitNumber(2))]).toEqual([true, false]);
  expect(await (await launch()).log.latest(9)).toHaveLength(1);
});

test.each([
  ['locked', 'BEGIN EXCLUSIVE'],
  ['newer', 'PRAGMA user_version = 99'],
])('a %s database is left alone, with a message, and nothing is recorded', async (kind, sql) => {
  await (await launch(2)).close();
  const other = await sqlite.openDatabaseAsync('user.db');
  await other.execAsync(sql);
  const before = readFileSync(FILE);

  const { settings, log, problem, close } = await launch();
  await settings.change({ compassMode: false });
  expect([problem(), await log.clear()]).toEqual([kind, false]);
  expect(settings.store.getState()).toMatchObject({ compassMode: false, recordVisits: false });
  expect([readdirSync(SQLITE_FOLDER), readFileSync(FILE).equals(before)]).toEqual([
    ['user.db'],
    true,
  ]);
  await Promise.all([close(), other.closeAsync()]);
});

test('“Clear all” leaves no visit in any file', async () => {
  const { log } = await launch(300);
  const everyByte = () =>
    readdirSync(SQLITE_FOLDER)
      .map((name) => readFileSync(path.join(SQLITE_FOLDER, name), 'latin1'))
      .join();
  expect(everyByte()).toMatch(/Secretfield/);
  await log.clear();
  expect(/Secretfield|2027-06-20|r29\d/.test(everyByte())).toBe(false);
});
