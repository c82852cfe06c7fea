import { browserSuite, opacitiesOf } from '../support/browserSuite';
import { at } from '../support/district';

const open = browserSuite();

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

test('8. Set location', async () => {
  const { page, press, sees } = await open();
  await sees('Location off — enable in Settings or set a location');
  await press('Set location…');
  await press('Portlaoise');
  await sees('Simulated location');
  await sees('Ballylar', page.getByTestId('current-card'));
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
