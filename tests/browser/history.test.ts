import { readFileSync } from 'node:fs';

import { COPY_HEAD, copyRows } from '@/utils/userData/copy/writeCopy';

import { browserSuite, seriousViolations } from '../support/browserSuite';
import { visitNumber } from '../support/userDatabase';

const open = browserSuite();

const LAST_MS = Date.parse('2027-06-20T23:30:00Z');
const copyOf = (count) =>
  COPY_HEAD +
  copyRows(
    Array.from({ length: count }, (_, i) => ({
      ...visitNumber(i, LAST_MS - (count - 1 - i) * 600_000),
      nameGa: 'Áth na Sí',
    })),
  );

async function openHistory(options) {
  const phone = await open(options);
  await phone.press('History', 'tab');
  const inSheet = (name) =>
    phone.page.getByRole('dialog').getByRole('button', { name, exact: true });
  async function restore(text) {
    await phone.press('Save or restore');
    const [chooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      inSheet('Restore').click(),
    ]);
    await chooser.setFiles({ name: 'copy.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  }
  return { ...phone, inSheet, restore };
}

test('a copy is restored, saved again byte for byte, and a bad one changes nothing', async () => {
  const { page, sees, inSheet, restore } = await openHistory();
  const text = copyOf(1500);
  await restore(text.replace('Secretfield 1200', ''));
  await sees('Nothing was changed • Row 1202, Townland: This cell is empty.');
  await inSheet('Close').click();
  await sees('No townlands visited yet');

  await restore(text);
  await sees('Visits added: 1,500');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    inSheet('Save a copy').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^townland-history-[\d-]+\.csv$/);
  expect(readFileSync(await download.path(), 'utf8')).toBe(text);
  expect(await seriousViolations(page)).toEqual([]);
  await inSheet('Close').click();

  await restore(text);
  await sees('Visits added: 0 • Already here: 1,500');
});

test('in New York, an Irish walk keeps its times, is shared, and a double tap deletes one visit', async () => {
  const { page, press, sees, inSheet, restore } = await openHistory({
    timezoneId: 'America/New_York',
    prepare: (phone) => phone.page.clock.install(),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await restore(copyOf(4));
  await sees('Visits added: 4');
  await inSheet('Close').click();
  await sees('00:30', page.getByTestId('visit').first());
  await press('Share the townlands of Monday 21 June 2027');
  await sees('Copied to the clipboard');
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(
    '\n00:00 Secretfield 0 (Áth na Sí), Co. Laois\n',
  );

  const { x, y } = await page.getByLabel('Delete the visit to Secretfield 3').boundingBox();
  // The second tap comes once the next bin is in place. The clock stands still, however slow the machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.click(x + 20, y + 20);
  await page.getByText('Secretfield 3', { exact: true }).waitFor({ state: 'detached' });
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();
  await page.waitForTimeout(1000);
  expect(await page.getByTestId('visit').count()).toBe(3);
  expect(await seriousViolations(page)).toEqual([]);
  await press('Undo');
  await sees('Secretfield 3', page.getByTestId('visit'));
});
