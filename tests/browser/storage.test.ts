import { browserSuite } from '../support/browserSuite';
import { at } from '../support/district';

const open = browserSuite();

/** Leaves the app, runs `body` on each of its stored files, and comes back. */
async function onStoredFiles(page, body) {
  const url = page.url();
  await page.goto(`${url}metadata.json`);
  // The app's worker holds the files for a moment after its page has gone.
  await page.waitForTimeout(1000);
  const results = await page.evaluate(`(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const results = [];
    for await (const handle of folder.values()) {
      const text = await (await handle.getFile()).text();
      results.push(await (async () => { ${body} })());
    }
    return results;
  })()`);
  await page.goto(url);
  return results;
}

test('a corrupt history is set aside, the compass goes on, and “Clear all” erases every trace', async () => {
  const { page, press, sees } = await open({
    at: at(0, 0),
    prepare: (phone) => phone.page.clock.install(),
  });
  const holdsVisit = async () =>
    (await onStoredFiles(page, "return text.includes('Ballylar')")).includes(true);
  await sees('Ballylar');
  await press('History', 'tab');
  await page.clock.runFor(31_000);
  await page.getByTestId('visit').waitFor();

  // The database's own header follows one 4,096-byte header of the browser file's.
  await onStoredFiles(
    page,
    `if (!text.includes('Ballylar')) return;
    const file = await handle.createWritable({ keepExistingData: true });
    await file.write({ type: 'write', position: 4096, data: 'damaged' });
    await file.close();`,
  );
  await sees('It has been set aside');
  expect(await holdsVisit()).toBe(true);

  await sees('Ballylar');
  await press('History', 'tab');
  await press('Clear all');
  await page.getByRole('dialog').getByRole('button', { name: 'Clear all' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await holdsVisit()).toBe(false);
});
