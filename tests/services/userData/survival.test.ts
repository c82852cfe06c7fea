import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync } from 'node:fs';

import { openNodeDatabase } from '@/services/cli/nodeDatabase';
import { migrate, MIGRATIONS } from '@/services/userData/migrations';
import { loadSettings } from '@/services/userData/settings';
import { createUserData } from '@/services/userData/userData';
import { createVisitLog } from '@/services/visits/visitLog';
import { startVisitRecorder } from '@/services/visits/visitRecorder';
import { DEFAULT_SETTINGS } from '@/utils/userData/settings';
import { walkersClock } from '@/utils/userData/visit';

import { scratchFolder } from '../../support/folders';
import { seededRandom } from '../../support/random';
import { userFileAt } from '../../support/userDatabase';

const scratch = scratchFolder();
const openUserData = () => createUserData(userFileAt(scratch('user.db')));

test('killed again and again while recording, the database opens with every acknowledged visit', async () => {
  const random = seededRandom(9);
  let acknowledged = '';
  for (let round = 0; round < 12; round++) {
    const child = spawn(process.execPath, [
      '--import',
      'tsx',
      'tests/support/recordForever.ts',
      scratch('user.db'),
      round * 1e6,
    ]);
    child.stdout.on('data', (text) => (acknowledged += text));
    await once(child.stdout, 'data');
    setTimeout(() => child.kill('SIGKILL'), random() * 60);
    await once(child, 'close');

    const userData = openUserData();
    const stored = new Set(
      (await createVisitLog(userData).latest(1e6)).map(({ townlandId }) => townlandId),
    );
    expect(
      acknowledged
        .trim()
        .split('\n')
        .filter((id) => !stored.has(id)),
    ).toEqual([]);
    expect(await userData.run((db) => db.getAllAsync('PRAGMA integrity_check', []))).toEqual({
      result: [{ integrity_check: 'ok' }],
    });
    await userData.close();
  }
});

test('a user database of format 1 opens whole', async () => {
  copyFileSync('tests/fixtures/user-format-1.db', scratch('user.db'));
  const userData = openUserData();
  expect((await loadSettings(userData)).store.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    uiLanguage: 'ga',
    compassMode: false,
    recordVisits: false,
    tourSeen: true,
    simulatedLocation: { lat: 53, lon: -10.8, label: '53, -10.8' },
  });
  expect(await createVisitLog(userData).latest(10)).toEqual([
    {
      id: 'ba71eec5-b0c8-456d-ba77-14c2e0b024de',
      townlandId: 'r990000075',
      localDate: '2027-01-06',
      firstSeenAt: '2027-01-06T00:00:00.000Z',
      lastSeenAt: '2027-01-06T00:01:00.000Z',
      source: 'gps',
      utcOffsetMin: 0,
      nameEn: 'Derryatober',
      nameGa: 'Doire an Tobair',
      countyEn: 'Hy-Brasil',
      countyGa: 'Uí Bhreasail',
    },
    {
      id: '76155636-0ff2-4e2b-982a-bbb71113f4f3',
      townlandId: 'r990000075',
      localDate: '2027-01-05',
      firstSeenAt: '2027-01-05T23:59:00.000Z',
      lastSeenAt: '2027-01-05T23:59:59.999Z',
      source: 'gps',
      utcOffsetMin: 0,
      nameEn: 'Derryatober',
      nameGa: 'Doire an Tobair',
      countyEn: 'Hy-Brasil',
      countyGa: 'Uí Bhreasail',
    },
    {
      id: 'ddd8c378-b6c7-46bf-8804-6eebcca99d56',
      townlandId: 'r990000054',
      localDate: '2027-01-05',
      firstSeenAt: '2027-01-05T23:58:00.000Z',
      lastSeenAt: '2027-01-05T23:59:00.000Z',
      source: 'gps',
      utcOffsetMin: 0,
      nameEn: 'Gortnashee',
      nameGa: 'Gort na Sí',
      countyEn: 'Hy-Brasil',
      countyGa: 'Uí Bhreasail',
    },
  ]);
});

test('a user database of format 2 opens whole, and its last stay goes on', async () => {
  copyFileSync('tests/fixtures/user-format-2.db', scratch('user.db'));
  const userData = openUserData();
  const { store } = await loadSettings(userData);
  expect(store.getState()).toMatchObject({
    uiLanguage: 'ga',
    compassMode: false,
    recordVisits: true,
  });
  const log = createVisitLog(userData);
  const recorder = await startVisitRecorder(userData, store, log, randomUUID);
  const townland = { id: 'r990000052', nameEn: 'Drumnaveagh' };
  await recorder.take({ townland, atMs: Date.parse('2027-06-20T23:05Z'), isGood: true });
  const lines = (await log.latest(10)).map((visit) =>
    [visit.localDate, walkersClock(visit).time, visit.lastSeenAt, visit.nameEn].join(' '),
  );
  expect(lines).toEqual([
    '2027-06-21 00:01 2027-06-20T23:05:00.000Z Drumnaveagh',
    '2027-06-21 00:00 2027-06-20T23:01:00.000Z Glenbeg',
    '2027-06-20 23:59 2027-06-20T22:59:59.000Z Glenbeg',
    '2027-06-20 23:57 2027-06-20T22:59:00.000Z Gortnashee',
    '2027-01-06 00:00 2027-01-06T00:01:00.000Z Derryatober',
    '2027-01-05 23:59 2027-01-05T23:59:59.999Z Derryatober',
    '2027-01-05 23:58 2027-01-05T23:59:00.000Z Gortnashee',
  ]);
});

test('a later migration applies once, and one that fails leaves the database as it was', async () => {
  copyFileSync('tests/fixtures/user-format-1.db', scratch('user.db'));
  const open = () => openNodeDatabase(scratch('user.db'));
  const failing = open();
  await expect(
    migrate(failing, [...MIGRATIONS, 'DELETE FROM Visit; nonsense']),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  await failing.closeAsync();

  const db = open();
  for (let i = 0; i < 2; i++) await migrate(db, [...MIGRATIONS, 'ALTER TABLE Visit ADD note TEXT']);
  expect(await db.getAllAsync('SELECT note FROM Visit', [])).toHaveLength(3);
});
