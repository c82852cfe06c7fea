import { cpSync } from 'node:fs';

import { startApp } from '@/services/app';
import { openNodeDatabase } from '@/services/cli/nodeDatabase';

import { fakeDevice, wait } from '../../support/fakeDevice';
import { FOLDERS, scratchFolder } from '../../support/folders';
import { withFakeClock } from '../../support/runningApp';

const scratch = scratchFolder();
withFakeClock();

test.each([
  ['this format opens', '', null],
  ['a later format is refused', 'UPDATE DataVersion SET format = format + 1', 'damaged'],
  ['the first format is refused', 'ALTER TABLE DataVersion DROP COLUMN format', 'damaged'],
])('at launch, data in %s', async (_, change, failure) => {
  cpSync(`${FOLDERS.district}/townlands.db`, scratch('data.db'));
  const db = openNodeDatabase(scratch('data.db'));
  await db.execAsync(change);
  const app = await startApp(fakeDevice({ openBundled: async () => db }));
  await wait(0);
  expect(app.dataFailure.getState()).toBe(failure);
});
