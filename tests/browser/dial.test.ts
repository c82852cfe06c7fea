import { browserSuite, opacitiesOf, seriousViolations } from '../support/browserSuite';
import { at } from '../support/district';

const open = browserSuite();
const SMALL = { viewport: { width: 320, height: 568 } };

/** How far an element's foot is above the tab bar. */
async function clearanceOf(locator) {
  const [box, tab] = await Promise.all([
    locator.boundingBox(),
    locator.page().getByRole('tab').first().boundingBox(),
  ]);
  return tab.y - (box.y + box.height);
}

async function atSetLocation(options) {
  const phone = await open(options);
  await phone.press('Set location…');
  await phone.press('Portlaoise');
  await phone.face(90);
  await phone.sees('Eastfield', phone.page.getByTestId('facing-card'));
  return phone;
}

test('at 320 by 568, with a notice, both townlands stay on screen as the text doubles', async () => {
  const { page } = await atSetLocation(SMALL);
  const [card, dial] = [page.getByTestId('facing-card'), page.getByRole('slider')];
  await page.waitForTimeout(300);
  expect(await clearanceOf(card)).toBeGreaterThanOrEqual(0);
  expect(await clearanceOf(dial)).toBeGreaterThan(await clearanceOf(card));

  await page.evaluate(`{
    const texts = [...document.querySelectorAll('[data-testid=notices] *, [data-testid$=card] *')]
      .filter((element) => element.matches('[dir=auto], span'))
      .map((text) => [text.style, ['fontSize', 'lineHeight'].map((key) => getComputedStyle(text)[key])]);
    for (const [style, sizes] of texts) {
      style.fontSize = 2 * parseFloat(sizes[0]) + 'px';
      style.lineHeight = 2 * parseFloat(sizes[1]) + 'px';
    }
  }`);
  await page.waitForTimeout(500);
  expect(await clearanceOf(card.getByText('Eastfield'))).toBeGreaterThanOrEqual(0);
  expect((await page.getByTestId('current-card').boundingBox()).y).toBeGreaterThan(0);
  expect(await clearanceOf(dial)).toBeLessThan(0);
});

test('with compass mode off, three neighbours show on the smallest phone', async () => {
  const { page, press, sees } = await open({ at: at(0, 0), ...SMALL });
  await press('Location menu');
  await press('Compass mode', 'switch');
  await press('Close');
  await sees('Westfield', page.getByTestId('sighting'));
  await page.waitForTimeout(300);
  expect(await clearanceOf(page.getByTestId('sighting').nth(2))).toBeGreaterThanOrEqual(0);
});

test('a swipe up the dial scrolls the page, and one across it turns the dial', async () => {
  const { page, cdp, face, sees, takesTouches } = await atSetLocation({ ...SMALL, hasTouch: true });
  await face(350);
  await sees('350° N', page.getByTestId('heading'));
  await takesTouches();
  async function swipe(byX, byY) {
    const { x, y, width } = await page.getByRole('slider').boundingBox();
    const touch = (type, ...touchPoints) =>
      cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
    const along = (share) => ({ x: x + width / 2 + byX * share, y: y + width / 4 + byY * share });
    await touch('touchStart', along(0));
    for (let step = 1; step <= 10; step++) await touch('touchMove', along(step / 10));
    await touch('touchEnd');
    await page.waitForTimeout(500);
    return (await page.getByRole('slider').boundingBox()).y - y;
  }
  expect(await swipe(0, -70)).toBeLessThan(-20);
  expect(await page.getByText('Follow phone').count()).toBe(0);
  expect(await swipe(50, 0)).toBe(0);
  await sees('Follow phone');
});

test('names on the dial are 14 points or more, and a tap names any shape', async () => {
  const { page, face, sees, takesTouches } = await open({ at: at(0, 0) });
  await face(90);
  await sees('Eastfield', page.getByTestId('dial-tag'));
  await sees(/Northfield|Westfield/, page.getByTestId('dial-name'));
  const sizes = await page.$$eval('svg text', (texts) =>
    texts.map((text) => parseFloat(getComputedStyle(text).fontSize)),
  );
  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(14);
  await takesTouches();
  const { x, y } = await page.getByTestId('dial-walker').boundingBox();
  await page.mouse.click(x, y + 115);
  await sees('Westfield', page.getByTestId('picked'));
  await page.getByTestId('picked').click();
  await page.getByRole('button', { name: 'Guide me there' }).click();
  await sees('270° W • 300 m', page.getByTestId('guide'));
  expect(await seriousViolations(page)).toEqual([]);
  await page.reload();
  await sees('Westfield', page.getByTestId('guide'));
});

test('the pulse rests after 30 s and draws no frames, until a touch or a crossing', async () => {
  const { page, sees, moveTo } = await open({
    at: at(0, 0),
    prepare: (phone) => phone.page.clock.install(),
  });
  await sees('Ballylar');
  const isPulsing = async () => (await opacitiesOf(page.getByTestId('pulse'))).size > 1;
  async function rest() {
    await page.clock.fastForward(31_000);
    await page.waitForTimeout(1500);
  }
  expect(await isPulsing()).toBe(true);
  await rest();
  await page.evaluate(`{
    const request = requestAnimationFrame;
    window.frameCount = 0;
    window.requestAnimationFrame = (draw) => (frameCount++, request(draw));
  }`);
  expect([await isPulsing(), await page.evaluate('frameCount')]).toEqual([false, 0]);
  await page.getByRole('heading', { name: 'Compass' }).click();
  expect(await isPulsing()).toBe(true);
  expect(await page.evaluate('frameCount')).toBeGreaterThan(0);
  await rest();
  await moveTo(at(450, 0));
  await sees('Eastfield', page.getByTestId('current-card'));
  expect(await isPulsing()).toBe(true);
});
