import { browserSuite, shareOfColour } from '../support/browserSuite';
import { at } from '../support/district';

const open = browserSuite();
const PARIS = { lat: 48.85, lon: 2.35 };
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const canvasOf = (page) => page.locator('canvas').filter({ visible: true });

async function openMap(options) {
  const phone = await open(options);
  await phone.press('Map', 'tab');
  await shown(phone.page, 'map-drawn').waitFor();
  return phone;
}

async function drag(page, byX) {
  await page.mouse.move(195 - byX / 2, 400);
  await page.mouse.down();
  await page.mouse.move(195 + byX / 2, 400, { steps: 6 });
  await page.mouse.up();
}

/** Two taps on the middle of an element, the second on whatever is then there. */
async function doubleTap(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.click(x + width / 2, y + height / 2);
  await locator.page().waitForTimeout(120);
  await mouse.click(x + width / 2, y + height / 2);
}

test('a family historian abroad goes from an address to a shared line, typing once', async () => {
  const { context, page, press, sees } = await openMap({ at: PARIS });
  await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  expect(await shareOfColour(canvasOf(page), 'land')).toBeGreaterThan(0.1);
  await press('Search');
  await page.getByRole('textbox').fill('Westfield, Kiltest, Laois');
  await shown(page, 'match').first().click();
  await press('Details');
  await sees(/20 hectares • 49\.\d acres/);

  await shown(page, 'breadcrumb').first().click();
  await sees('Kiltest', shown(page, 'area-sheet'));
  await shown(page, 'map-drawn').waitFor();
  expect(await shareOfColour(canvasOf(page), 'highlight')).toBeGreaterThan(0.1);
  await press('Back');
  await sees('Westfield', shown(page, 'area'));

  await press('All townlands in the parish');
  await sees('Ballylar', shown(page, 'part'));
  await press('Back');
  await press('Share');
  await sees('Copied');
  expect(await page.evaluate('navigator.clipboard.readText()')).toMatch(
    /^Westfield \(An Mhóin Mhór\), Kiltest civil parish, Upper Test barony, Co\. Laois, Leinster: 53\.03\d+, -7\.3\d+$/,
  );

  await press('Back');
  await press('Back');
  expect(await page.getByRole('textbox').inputValue()).toBe('Westfield, Kiltest, Laois');
});

test('the browser’s Back goes back a screen, and its addresses hold no places', async () => {
  const { page, press, sees } = await open({ at: at(0, 0) });
  const start = page.url();
  await page.getByTestId('current-card').click();
  await shown(page, 'breadcrumb').first().click();
  await sees('Kiltest', shown(page, 'area-sheet'));
  expect(page.url()).toBe(`${start}?step=2`);
  await page.goBack();
  await sees('Ballylar', shown(page, 'area'));
  await press('All townlands in the parish');
  await press('Return to the main screen');
  await page.waitForURL(start);
  await sees('Ballylar', page.getByTestId('current-card'));
});

test('a double tap on Skip presses no tab, and one on a result picks nothing on the map', async () => {
  const { page, press, sees } = await open({ isFirstLaunch: true, at: at(0, 0) });
  await doubleTap(page.getByRole('button', { name: 'Skip' }));
  await sees('Ballylar', page.getByTestId('current-card'));
  await press('Map', 'tab');
  await shown(page, 'map-drawn').waitFor();
  await press('Search');
  await page.getByRole('textbox').fill('ballylar');
  await doubleTap(shown(page, 'match').first());
  await shown(page, 'map-drawn').waitFor();
  await sees('Ballylar', shown(page, 'area-sheet'));
  await press('Back');
  expect(await page.getByRole('textbox').inputValue()).toBe('ballylar');
});

test('a change of theme keeps the position and the scale', async () => {
  const { page, sees } = await openMap({ at: at(0, 0) });
  await sees('You are in Ballylar');
  await canvasOf(page).click({ trial: true });
  await page.waitForTimeout(1000);
  await canvasOf(page).press('ArrowRight');
  await page.waitForTimeout(1000);
  const scale = await shown(page, 'scale-bar').innerText();
  const before = await canvasOf(page).elementHandle();
  await page.emulateMedia({ colorScheme: 'dark' });
  await before.waitForElementState('hidden');
  await canvasOf(page).click();
  await sees('Eastfield', shown(page, 'area-sheet'));
  expect(await shown(page, 'scale-bar').innerText()).toBe(scale);
});

test('dragged out to sea, the map comes back to land', async () => {
  const { page, sees } = await openMap({ at: at(3500, 9000) });
  await sees('You are in');
  await canvasOf(page).click({ trial: true });
  for (let i = 0; i < 4; i++) await drag(page, -340);
  const land = await shareOfColour(canvasOf(page), 'land');
  expect(land).toBeGreaterThan(0.1);
  expect(land).toBeLessThan(0.8);
});

test('a still phone draws no frames once the pulse has rested, and a touch wakes it', async () => {
  const prepare = async ({ page }) => {
    await page.clock.install();
    await page.addInitScript(`
      window.clears = 0;
      const { clear } = WebGL2RenderingContext.prototype;
      WebGL2RenderingContext.prototype.clear = function (mask) { window.clears++; clear.call(this, mask); };`);
  };
  const { page, sees, face } = await openMap({ at: at(0, 0), prepare });
  async function drawsOver(ms) {
    const before = await page.evaluate('clears');
    await page.waitForTimeout(ms);
    return (await page.evaluate('clears')) - before;
  }
  await face(90);
  await sees('You are in Ballylar');
  await page.clock.fastForward(35_000);
  await page.waitForTimeout(3000);
  await face(91);
  expect(await drawsOver(3000)).toBe(0);
  await canvasOf(page).click();
  await page.waitForTimeout(2000);
  expect(await drawsOver(3000)).toBeGreaterThan(0);
});
