import { createHash } from 'node:crypto';

import { createUserData } from '@/services/userData/userData';
import { copyOfHistory, restoreCopy } from '@/services/visits/historyCopy';
import { createVisitLog } from '@/services/visits/visitLog';

import { manyVisitsSql, memoryUserFile, visitNumber } from '../../support/userDatabase';

async function history(count = 0) {
  const userData = createUserData(memoryUserFile());
  const log = createVisitLog(userData);
  const exec = (sql) => userData.run((db) => db.execAsync(sql));
  if (count) await exec(manyVisitsSql(count));
  return {
    log,
    exec,
    problem: userData.problem.getState,
    save: async () => new Blob((await copyOfHistory(userData)).parts),
    restore: (file) => restoreCopy(userData, log, file),
    async digest() {
      const { result } = await userData.run((db) =>
        db.getAllAsync('SELECT * FROM Visit ORDER BY id', []),
      );
      return [result.length, createHash('md5').update(JSON.stringify(result)).digest('hex')];
    },
  };
}

test('200,000 visits survive a save, Clear all and a restore, in every column', async () => {
  const { log, save, restore, digest } = await history(200_000);
  const [before, file] = [await digest(), await save()];
  await log.clear();
  expect(await log.latest(1)).toEqual([]);
  expect(await restore(file)).toEqual({ added: 200_000, extended: 0, unchanged: 0 });
  expect(await digest()).toEqual(before);
});

test('a restore merges, and changes nothing the second time', async () => {
  const [here, other] = [await history(), await history()];
  const at = (time) => Date.parse(`2027-06-20T${time}Z`);
  for (const number of [1, 2, 3]) await here.log.add(visitNumber(number, at('10:00')));
  for (const [number, time] of [
    [2, '10:00'],
    [3, '08:00'],
    [4, '12:00'],
  ]) {
    await other.log.add(visitNumber(number, at(time)));
  }
  const file = await other.save();
  expect(await here.restore(file)).toEqual({ added: 1, extended: 1, unchanged: 1 });
  expect((await here.log.on('2027-06-20'))[0]).toMatchObject({
    townlandId: 'r3',
    firstSeenAt: '2027-06-20T08:00:00.000Z',
    lastSeenAt: '2027-06-20T10:00:00.000Z',
  });
  const once = await here.digest();
  expect(await here.restore(file)).toEqual({ added: 0, extended: 0, unchanged: 3 });
  expect(await here.digest()).toEqual(once);
});

test('a bad row far down, or a disk that fills, changes nothing', async () => {
  const text = await (await (await history(3000)).save()).text();
  const { restore, digest, problem, exec } = await history(5);
  const before = await digest();
  expect(await restore(new Blob([text.replace('Secretfield 2900', '')]))).toMatchObject({
    cause: 'empty',
    row: 2901,
  });
  expect([await digest(), problem()]).toEqual([before, null]);

  await exec('PRAGMA max_page_count = 100');
  expect(await restore(new Blob([text]))).toEqual({ cause: 'storage' });
  expect([await digest(), problem()]).toEqual([before, 'full']);
});

test('a file of over 50 MB is refused unread, and one that cannot be read says so', async () => {
  const { restore } = await history();
  const text = () => Promise.reject(new Error('The text encoding cannot be determined'));
  expect(await restore({ size: 50_000_001, text })).toEqual({ cause: 'tooLarge' });
  expect(await restore({ size: 50_000_000, text })).toEqual({ cause: 'unreadable' });
});
