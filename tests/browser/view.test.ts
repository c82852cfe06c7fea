import { browserSuite, seriousViolations } from '../support/browserSuite';
import { at, LONGEST } from '../support/district';

const open = browserSuite();

/** In Ballylar, on a plain, with Slieveard 7 km to the north in the townland of the longest name. */
async function openView() {
  const phone = await open({ at: at(0, 0) });
  await phone.face(0);
  await phone.press(/^View$/);
  const [view, card] = ['view', 'hillside-card'].map((id) => phone.page.getByTestId(id));
  await phone.sees('Slieveard', view);
  return { ...phone, view, card };
}

/** The strip's two ends each have the summit's name. This is the one in view. */
async function summitName(view) {
  const frame = await view.boundingBox();
  const names = await view.getByText('Slieveard').all();
  const boxes = await Promise.all(names.map((name) => name.boundingBox()));
  return boxes.find(({ x }) => x > frame.x && x < frame.x + frame.width);
}

test('the View names the hill beyond the next field, and is remembered', async () => {
  const { page, card, sees } = await openView();
  await sees('Northfield', page.getByTestId('facing-card'));
  await sees(LONGEST.nameEn, card);
  await sees(/^[56]\.\d\skm$/, card);
  expect(await seriousViolations(page)).toEqual([]);
  await page.reload();
  await page.getByTestId('view').waitFor();
});

test('it slides with the heading, and its names keep their places on the land', async () => {
  const { view, card, face, sees } = await openView();
  const before = await summitName(view);
  await face(350);
  await sees('350°', view);
  await view.page().waitForTimeout(500);
  const after = await summitName(view);
  expect(after.y).toBe(before.y);
  expect((after.x - before.x) / (await view.boundingBox()).width).toBeCloseTo(10 / 60, 1);
  await face(90);
  await sees('Eastfield', card);
});

test('a tapped summit is named with its height, and leads to its townland', async () => {
  const { page, view, card, sees } = await openView();
  const { x, y, width, height } = await summitName(view);
  await page.mouse.click(x + width / 2, y + height / 2);
  await sees(/Slieveard 500\sm/, card);
  await card.click();
  await sees(LONGEST.nameEn, page.getByTestId('area'));
});

test('a drag lines it up with the skyline, and one tap undoes that', async () => {
  const { page, view, press, sees } = await openView();
  const { x, y, width } = await view.boundingBox();
  await page.mouse.move(x + width / 2, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - width / 6, y + 60, { steps: 12 });
  await page.mouse.up();
  await sees(/^(8|9|10)°$/, page.getByTestId('view-heading').locator('..'));
  await press(/^Undo/);
  await sees(/^0°$/, page.getByTestId('view-heading').locator('..'));
});

test('the list gives the townlands and summits in view, the nearest first', async () => {
  const { page, press, sees } = await openView();
  await press('List what is in view');
  const rows = await page.getByTestId('in-view').allInnerTexts();
  expect(rows[0]).toContain('Ballylar');
  expect(rows.join()).toMatch(/Northfield.*Summit: Slieveard 500\sm/s);
  await page.getByTestId('in-view').filter({ hasText: 'Northfield' }).first().click();
  await sees('Northfield', page.getByTestId('area'));
});

test('the guide’s flag stands at its bearing, and waits at the side once that is out of view', async () => {
  const { page, view, card, face, press, sees } = await openView();
  await card.click();
  await press('Guide me there');
  await sees(LONGEST.nameEn, page.getByTestId('guide'));
  async function flagShare(headingDeg) {
    await face(headingDeg);
    await sees(`${headingDeg}°`, page.getByTestId('view-heading').locator('..'));
    await page.waitForTimeout(500);
    const [frame, flag] = [
      await view.boundingBox(),
      await view.getByTestId('guide-marker').boundingBox(),
    ];
    return (flag.x + flag.width / 2 - frame.x) / frame.width;
  }
  expect(await flagShare(345)).toBeCloseTo(0.75, 1);
  expect(await flagShare(120)).toBeCloseTo(0.04, 1);
});
