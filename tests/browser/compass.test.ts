import { browserSuite, opacitiesOf, seriousViolations } from '../support/browserSuite';
import { at, LONGEST } from '../support/district';

const open = browserSuite();

async function setLocation({ page, press, sees, takesTouches }, { lat, lon }, name) {
  await press('Location menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Set location…' }).click();
  await page.getByRole('textbox').fill(`${lat} ${lon}`);
  await sees(name, page.getByTestId('preview'));
  await press('Save');
  await sees('Simulated location');
  await takesTouches();
}

test('the card follows a walker over a boundary, and a screen reader is told', async () => {
  const { page, moveTo, sees } = await open({ at: at(0, 0) });
  await sees('Ballylar');
  await moveTo(at(400, 0));
  await sees('Eastfield', page.getByTestId('current-card'));
  await sees('Now in Eastfield', page.getByRole('log'));
});

test('the dial turns with the heading, and its ray ends on the faced outline', async () => {
  const { page, face, sees } = await open({ at: at(0, 0) });
  await face(90);
  await sees('90° E', page.getByTestId('heading'));
  await page.waitForTimeout(500);
  const [tip, faced] = await Promise.all(
    ['dial-ray-tip', 'dial-faced'].map((id) => page.getByTestId(id).boundingBox()),
  );
  expect(Math.abs(tip.y + tip.height / 2 - (faced.y + faced.height))).toBeLessThan(5);
});

test('with no sensor, a set location lists neighbours until keys or a drag turn the dial', async () => {
  const phone = await open({ hasCompass: false });
  const { page, sees } = phone;
  await setLocation(phone, at(0, 0), 'Ballylar');
  await sees('Neighbours');
  const dial = page.getByRole('slider');
  await dial.press('PageUp');
  await dial.press('PageUp');
  await sees('Eastfield', page.getByTestId('facing-card'));

  const { x, y, width } = await dial.boundingBox();
  const radius = width / 2;
  await page.mouse.move(x + radius, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + radius, { steps: 20 });
  await page.mouse.up();
  await sees('Southfield', page.getByTestId('facing-card'));

  await page.reload();
  await sees('Simulated location');
});

test('granting permission later recovers with no reload', async () => {
  const { context, moveTo, sees } = await open();
  await sees('Location off');
  await moveTo(at(0, 0));
  await context.grantPermissions(['geolocation']);
  await sees('Ballylar');
});

test('nothing pulses with reduced motion', async () => {
  const { page } = await open({ at: at(0, 0), reducedMotion: 'reduce' });
  expect((await opacitiesOf(page.getByTestId('pulse'))).size).toBe(1);
});

test('the longest names fit 320 px at twice the text size', async () => {
  const { page, face, sees } = await open({
    at: at(0, 9000),
    viewport: { width: 320, height: 568 },
  });
  await face(0);
  await sees(LONGEST.nameEn);
  await sees('No boundary within 3 km');
  const overflowing = await page.evaluate(() => {
    const texts = [...document.querySelectorAll('[data-testid$=card] [dir=auto]')];
    for (const text of texts) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      Object.assign(text.style, {
        fontSize: `${2 * parseFloat(fontSize)}px`,
        lineHeight: `${2 * parseFloat(lineHeight)}px`,
      });
    }
    const spills = (text) =>
      text.getBoundingClientRect().right > 320 || text.scrollWidth > text.clientWidth + 1;
    return { count: texts.length, spilled: texts.filter(spills).map((text) => text.textContent) };
  });
  expect(overflowing).toEqual({ count: 8, spilled: [] });
});

test.each(['light', 'dark'])(
  'axe finds no serious violation in the %s theme',
  async (colorScheme) => {
    const phone = await open({ at: at(180, 0), colorScheme });
    const { page, face, press, sees } = phone;
    const found = [];
    const check = async (text) => {
      await sees(text);
      found.push(...(await seriousViolations(page)));
    };
    await face(90);
    await check('Beyond');
    await press('Compass help');
    await check('Point the phone');
    await press('Close');
    await press('Location menu');
    await check('Compass mode');
    await press('Set location…');
    await press('Save');
    await check('Type coordinates');
    await press('Back');
    await setLocation(phone, at(770, 0), 'no townland');
    await check('Outside coverage');
    expect(found).toEqual([]);
  },
);

test('a damaged download is fetched again once, and only then blocks the app', async () => {
  const damage =
    (times) =>
    ({ page }) =>
      page.route('**/*.db', (route) => route.fulfill({ body: 'damaged' }), { times });
  await (await open({ at: at(0, 0), prepare: damage(1) })).sees('Ballylar');
  await (await open({ isFirstLaunch: true, prepare: damage(2) })).sees('Reinstall the app');
});
