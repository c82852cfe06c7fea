import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { loadSettings } from '@/services/userData/settings';
import { createUserData } from '@/services/userData/userData';
import { createVisitLog } from '@/services/visits/visitLog';
import { startVisitRecorder } from '@/services/visits/visitRecorder';

import { scratchFolder } from '../../support/folders';
import { memoryUserFile, townlandNumber, userFileAt } from '../../support/userDatabase';

// The recorder alone, as in a pocket. No timer ever fires unless a test says so, and a launch that is
// simply abandoned stands for a kill.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());
const scratch = scratchFolder();
const START_MS = Date.parse('2027-06-20T10:00:00Z');

async function launch(file) {
  const userData = createUserData(file);
  const settings = await loadSettings(userData);
  const log = createVisitLog(userData);
  const recorder = await startVisitRecorder(userData, settings.store, log, randomUUID);
  return {
    userData,
    settings,
    recorder,
    visits: () => log.latest(20_000),
    names: async () => (await log.latest(99)).map(({ nameEn }) => nameEn.split(' ')[1]).join(),
    async stay(number, fromS, toS, isGood = true) {
      for (let second = fromS; second <= toS; second++) {
        await recorder.take({
          townland: townlandNumber(number),
          atMs: START_MS + second * 1000,
          isGood,
        });
      }
    },
  };
}

test('10 s looks, minutes apart and each in a new launch, make one visit', async () => {
  const file = memoryUserFile();
  for (const fromS of [0, 300, 700]) await (await launch(file)).stay(1, fromS, fromS + 10);
  expect(await (await launch(file)).visits()).toMatchObject([
    { firstSeenAt: '2027-06-20T10:00:00.000Z', utcOffsetMin: 60 },
  ]);
});

test('a poor fix every 25 s, even elsewhere, does not end a stay', async () => {
  const { stay, names } = await launch(memoryUserFile());
  for (const fromS of [0, 25]) {
    await stay(1, fromS, fromS + 23);
    await stay(2, fromS + 24, fromS + 24, false);
  }
  expect(await names()).toBe('1');
});

test('a clock that jumps from the year 2000 gives only the days when the walker was seen', async () => {
  const { stay, visits } = await launch(memoryUserFile());
  const thenS = (Date.parse('2000-01-01T12:00Z') - START_MS) / 1000;
  await stay(1, thenS, thenS + 40);
  await stay(1, 0, 40);
  expect((await visits()).map(({ localDate }) => localDate)).toEqual(['2027-06-20', '2000-01-01']);
});

test('an hour in one townland is written about twice a minute', async () => {
  const { userData, stay } = await launch(memoryUserFile());
  const keep = jest.spyOn(userData, 'keep');
  await stay(1, 0, 3600);
  expect(keep).toHaveBeenCalledTimes(121);
});

describe('on a full disk', () => {
  async function walkWhileFull() {
    const file = memoryUserFile();
    const app = await launch(file);
    file.isFull = true;
    await app.stay(1, 0, 100);
    await app.stay(2, 101, 140);
    await app.settings.change({ uiLanguage: 'ga' });
    expect([app.userData.problem.getState(), await app.names()]).toEqual(['full', '']);
    return { file, ...app };
  }

  test.each([
    ['at a later fix', ({ stay }) => stay(3, 141, 141)],
    ['after a wait', () => jest.advanceTimersByTimeAsync(15_000)],
  ])('visits and settings are written %s, and the notice goes', async (_, goOn) => {
    const app = await walkWhileFull();
    app.file.isFull = false;
    await goOn(app);
    expect([app.userData.problem.getState(), jest.getTimerCount()]).toEqual([null, 0]);
    const next = await launch(app.file);
    expect(next.settings.store.getState().uiLanguage).toBe('ga');
    expect(await next.visits()).toMatchObject([
      { townlandId: 'r2' },
      { firstSeenAt: '2027-06-20T10:00:00.000Z', lastSeenAt: '2027-06-20T10:01:40.000Z' },
    ]);
  });

  test('a dismissed notice stays away, and closing makes a last try', async () => {
    const { file, userData } = await walkWhileFull();
    userData.problem.setState(null, true);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(userData.problem.getState()).toBeNull();
    file.isFull = false;
    await userData.close();
    expect([await (await launch(file)).names(), jest.getTimerCount()]).toEqual(['2,1', 0]);
  });
});

test('after a deletion and a restart, the visit stays away', async () => {
  const file = memoryUserFile();
  const first = await launch(file);
  await first.stay(1, 0, 45);
  await first.recorder.remove((await first.visits())[0]);
  const second = await launch(file);
  await second.stay(1, 100, 200);
  expect([await second.names(), second.recorder.isHolding.getState()]).toEqual(['', true]);
  await second.stay(2, 201, 240);
  expect([await second.names(), second.recorder.isHolding.getState()]).toEqual(['2', false]);
});

test('after Clear all and a restart, the next townland is recorded', async () => {
  const file = memoryUserFile();
  const first = await launch(file);
  await first.stay(1, 0, 45);
  await first.recorder.clear();
  await first.stay(1, 46, 100);
  expect([await first.names(), first.recorder.isHolding.getState()]).toEqual(['', true]);
  const second = await launch(file);
  await second.stay(2, 300, 330);
  expect([await second.names(), second.recorder.isHolding.getState()]).toEqual(['2', false]);
});

test('Undo puts the same visit back, and it grows again', async () => {
  const { recorder, stay, visits } = await launch(memoryUserFile());
  await stay(1, 0, 30);
  const [visit] = await visits();
  await recorder.remove(visit);
  await recorder.undoRemove(visit);
  await stay(1, 31, 60);
  expect(await visits()).toEqual([{ ...visit, lastSeenAt: '2027-06-20T10:01:00.000Z' }]);
});

test('Clear all leaves no townland in the file, even as the walker stays on', async () => {
  const { recorder, stay } = await launch(userFileAt(scratch('user.db')));
  const traces = () => readFileSync(scratch('user.db'), 'latin1').match(/Secretfield|r7770\d/g);
  await stay(77701, 0, 40);
  await stay(77702, 41, 50);
  await stay(77703, 51, 100);
  expect(traces()).toContain('r77702');
  await recorder.clear();
  expect(traces()).toBeNull();
  await stay(77703, 101, 200);
  expect(traces()).toBeNull();
});

test('turning recording off forgets the stay', async () => {
  const { settings, stay, names } = await launch(memoryUserFile());
  await stay(1, 0, 20);
  await settings.change({ recordVisits: false });
  await stay(1, 21, 100);
  await settings.change({ recordVisits: true });
  await stay(1, 101, 120);
  expect(await names()).toBe('');
});
