import dayjs from 'dayjs';

import { browserSuite, opacitiesOf, shareOfColour } from '../support/browserSuite';
import { at } from '../support/district';
import { FOLDERS } from '../support/folders';
import { cutOff, ownSites } from '../support/site';

const open = browserSuite();
const publish = ownSites();

/** Opens History with the page's clock in the test's hands, standing in Ballylar. */
async function openHistory() {
  const phone = await open({ at: at(0, 0), prepare: ({ page }) => page.clock.install() });
  await phone.sees('Ballylar');
  await phone.press('History', 'tab');
  await phone.sees('No townlands visited yet — your visits appear here as you move.');
  return phone;
}

test('1. First launch tour', async () => {
  const { page, press, sees } = await open({ isFirstLaunch: true, at: at(0, 0) });
  for (const slide of ['1 of 3', '2 of 3']) {
    await sees(slide);
    await press('Next');
  }
  await sees('3 of 3');
  await page.reload();
  await press('Skip');
  await sees('Ballylar');
  await page.reload();
  await sees('Ballylar');
  expect(await page.getByText('1 of 3').count()).toBe(0);
});

test('2. Current townland', async () => {
  const { page } = await open({ at: at(0, 0) });
  const card = page.getByTestId('current-card');
  await card.waitFor({ timeout: 5000 });
  expect(await card.innerText()).toMatch(/Co. Laois\s+An Baile Láir\s+Ballylar/);
  expect((await opacitiesOf(page.getByTestId('pulse'))).size).toBeGreaterThan(2);
});

test('3. Facing townland', async () => {
  const { page, face, sees } = await open({ at: at(0, 0) });
  const card = page.getByTestId('facing-card');
  await face(90);
  await sees('Eastfield', card);
  await sees('200 m', card);
  await face(270);
  await sees('Westfield', card);
  await sees('300 m', card);
});

test('4. Compass mode off', async () => {
  const { page, face, press, sees } = await open({ at: at(0, 0) });
  await face(90);
  await sees('Facing');
  await press('Location menu');
  await press('Compass mode', 'switch');
  await press('Close');
  async function expectList() {
    await sees('90° E', page.getByTestId('heading'));
    await sees('Neighbours');
    expect((await page.getByTestId('sighting').allInnerTexts()).join()).toMatch(
      /Northfield[^]*0° N[^]*Eastfield[^]*90° E[^]*Southfield[^]*180° S[^]*Westfield[^]*270° W/,
    );
    expect(await page.getByTestId('facing-card').count()).toBe(0);
  }
  await expectList();
  await page.reload();
  await face(90.1);
  await expectList();
});

test('5. Offline use', async () => {
  const site = await publish(FOLDERS.districtWeb);
  const phone = await open({ url: site.url, at: at(0, 0), hasServiceWorker: true });
  const { page, press, sees } = phone;
  await sees('Ready for use offline');
  await cutOff(phone, site);
  await page.goto('about:blank');
  await page.goto(site.url);
  // Flight mode. Chromium's imitation of it does not last through a service worker's page load.
  await phone.context.setOffline(true);
  await sees('Ballylar');
  await phone.face(0);
  await press(/^View$/);
  await sees('Slieveard', page.getByTestId('view'));
  await press('Map', 'tab');
  await page.getByTestId('map-drawn').waitFor();
  await press('Centre on my location');
  expect(await shareOfColour(page.locator('canvas'), 'land')).toBeGreaterThan(0.3);
  expect(await shareOfColour(page.locator('canvas'), 'boundary')).toBeGreaterThan(0.0005);
  await press('Search');
  await page.getByRole('textbox').fill('baile lair');
  await page.getByTestId('match').click();
  await sees('Ballylar', page.getByTestId('area-sheet'));
  await press('Details');
  expect(await page.getByRole('button', { name: 'Needs connection' }).isDisabled()).toBe(true);
});

test('6. Visit recording', async () => {
  const { page, sees } = await openHistory();
  await page.clock.runFor(40_000);
  await sees('Ballylar', page.getByTestId('visit'));
  await sees(dayjs().format('dddd D MMMM YYYY'));
  await page.clock.runFor(60_000);
  await page.reload();
  await page.getByRole('tab', { name: 'History' }).click();
  await sees('Ballylar', page.getByTestId('visit'));
  expect(await page.getByTestId('visit').count()).toBe(1);
});

test('7. Deleting visits', async () => {
  const { page, sees } = await openHistory();
  await page.clock.runFor(40_000);
  const { x, y, width, height } = await page.getByTestId('visit').boundingBox();
  await page.mouse.move(x + width - 80, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 15 });
  await page.mouse.up();
  await sees('No townlands visited yet');
  expect(await page.getByTestId('visit').count()).toBe(0);
});

test('8. Set location', async () => {
  const { page, press, sees } = await open({ prepare: (phone) => phone.page.clock.install() });
  await sees('Location off — enable in Settings or set a location');
  await press('Set location…');
  await press('Portlaoise');
  await sees('Simulated location');
  await sees('Ballylar', page.getByTestId('current-card'));
  await press('History', 'tab');
  await page.clock.runFor(60_000);
  await page.reload();
  await press('History', 'tab');
  await sees('No townlands visited yet');
});

test('9. Invalid manual entry', async () => {
  const { page, press, sees } = await open({ at: at(0, 0) });
  await press('Location menu');
  await press('Set location…');
  await page.getByRole('textbox').fill('48.85, 2.35');
  await press('Save');
  await sees('Pick a point in Ireland');
  await press('Back');
  await sees('Ballylar', page.getByTestId('current-card'));
  expect(await page.getByText('Simulated location').count()).toBe(0);
});

test('10. Irish interface', async () => {
  const { page, press, sees } = await open({ at: at(0, 0) });
  await press('Location menu');
  await press('Set location…');
  await press('Portlaoise');
  await press('Settings', 'tab');
  await press('Gaeilge', 'radio');
  await press('Compás', 'tab');
  expect((await page.getByRole('tab').allInnerTexts()).join()).toMatch(
    /Compás[^]*Léarscáil[^]*Stair[^]*Socruithe/,
  );
  await sees('Suíomh ionsamhlaithe');
  expect(await page.getByTestId('current-card').innerText()).toMatch(/An Baile Láir\s+Ballylar/);
});

test('11. Hierarchy navigation', async () => {
  const { page, sees } = await open({ at: at(0, 0) });
  await page.getByTestId('current-card').click();
  await sees('Lies in');
  expect((await page.getByTestId('breadcrumb').allInnerTexts()).join()).toMatch(
    /Kiltest\s+Civil parish[^]*Upper Test\s+Barony[^]*Laois\s+County[^]*Leinster\s+Province/,
  );
  await page.getByTestId('breadcrumb').nth(1).click();
  await sees('Upper Test', page.getByTestId('area-sheet'));
  await page.getByTestId('map-drawn').waitFor();
  expect(await shareOfColour(page.locator('canvas'), 'highlight')).toBeGreaterThan(0.1);
});
