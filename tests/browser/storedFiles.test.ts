import { readFileSync } from 'node:fs';

import { browserSuite } from '../support/browserSuite';
import { at } from '../support/district';
import { FOLDERS } from '../support/folders';
import { cutOff, ownSites } from '../support/site';

const open = browserSuite();
const publish = ownSites();

/**
 * A file of expo-sqlite's pool as version 0.1.0 left it: 512 bytes for the database's name, then
 * flags and a digest, and from byte 4,096 the database. The numbers were read from a real export's.
 */
function poolFile(name, flagsAndDigest, database = []) {
  const header = Buffer.alloc(4096);
  header.write(name);
  header.set(flagsAndDigest, 512);
  return [...header, ...database];
}
const UNUSED = poolFile('', [0, 0, 0, 0, 128, 95, 204, 254, 55, 192, 206, 172]);
const userFile = (database) =>
  poolFile('/user-0.db', [0, 0, 1, 6, 137, 235, 110, 145, 111, 198, 68, 1], database);

/** Opens the app in a browser that already holds these files. */
function openWith(site, files, options) {
  async function prepare({ page }) {
    await page.goto(`${site.url}metadata.json`);
    await page.evaluate(`(async () => {
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
      for (const [i, bytes] of ${JSON.stringify(files)}.entries()) {
        const file = await (await folder.getFileHandle('old' + i, { create: true })).createWritable();
        await file.write(Uint8Array.from(bytes));
        await file.close();
      }
    })()`);
  }
  return open({ url: site.url, prepare, isFirstLaunch: true, ...options });
}

test('the visits and settings that version 0.1.0 stored outlive the update, offline too', async () => {
  const site = await publish(FOLDERS.sampleWeb);
  const files = [
    userFile(readFileSync('tests/fixtures/user-format-1.db')),
    ...Array(5).fill(UNUSED),
  ];
  const phone = await openWith(site, files, { hasServiceWorker: true });
  const { page, press, sees } = phone;
  async function expectAllKept() {
    await sees('53, -10.8');
    await page.getByTestId('sighting').first().waitFor();
    await press('Stair', 'tab');
    await sees('Gortnashee');
    expect((await page.getByTestId('visit').allInnerTexts()).join()).toMatch(
      /Derryatober[^]*Derryatober[^]*Gortnashee|Derryatober[^]*Gortnashee[^]*Derryatober/,
    );
    expect(await page.getByRole('switch').filter({ visible: true }).isChecked()).toBe(false);
  }
  await sees('Réidh le húsáid as líne');
  await expectAllKept();
  await cutOff(phone, site);
  await page.reload();
  await expectAllKept();
});

test.each([
  ['one empty file', [[]]],
  ['one unused file', [UNUSED]],
  ['a database with no room for its journal', [userFile([])]],
])('a first load that left %s heals', async (_, files) => {
  const { page, press, sees } = await openWith(await publish(FOLDERS.districtWeb), files, {
    at: at(0, 0),
  });
  await press('Skip');
  await press('Settings', 'tab');
  await press('Gaeilge', 'radio');
  await sees('Socruithe');
  await page.reload();
  await sees('Socruithe');
});

test('a first launch on an Irish phone is in Irish', async () => {
  const { sees } = await open({ isFirstLaunch: true, locale: 'ga-IE' });
  await sees('1 as 3');
});
