import { browserSuite, seriousViolations } from '../support/browserSuite';
import { at } from '../support/district';
import { seededRandom } from '../support/random';

const open = browserSuite();

// The suite itself fails any test that makes a request to another origin.
test.each(['light', 'dark'])(
  'every screen stays on its own origin and passes axe in the %s theme',
  async (colorScheme) => {
    const prepare = ({ page }) => page.clock.install();
    const { page, press, sees } = await open({
      isFirstLaunch: true,
      at: at(0, 0),
      colorScheme,
      prepare,
    });
    const found = [];
    const check = async (text) => {
      await sees(text);
      found.push(...(await seriousViolations(page)));
    };
    await check('1 of 3');
    await press('Skip');
    await check('Neighbours');
    await page.getByTestId('sighting').first().click();
    await check('Lies in');
    await press('Show on the map');
    await page.getByTestId('map-drawn').waitFor();
    await check('Details');
    await press('Search');
    await page.getByRole('textbox').fill('field');
    await check('Northfield');
    await press('Return to the main screen');
    await press('Settings', 'tab');
    await check('Data sources');
    await press('History', 'tab');
    await page.clock.runFor(31_000);
    await check('Co. Laois');
    await press('Clear all');
    await check('Clear all visits?');
    await press('Cancel');
    await press('Compass', 'tab');
    await press('Location menu');
    await press('Set location…');
    await check('County towns');
    expect(found).toEqual([]);
  },
);

test('a tap on the map opens the sheet of the area under it', async () => {
  const { page, press, sees } = await open({ at: at(-500, 0) });
  await sees('Westfield');
  await press('Map', 'tab');
  await page.getByTestId('map-drawn').waitFor();
  await page.locator('canvas').click();
  await sees('Westfield', page.getByTestId('area-sheet'));
});

test('missing tiles are reported, and the compass goes on', async () => {
  const prepare = ({ page }) =>
    page.route('**/*.mbtiles', (route) => route.fulfill({ status: 404 }), { times: 1 });
  const { page, press, sees, moveTo } = await open({ at: at(0, 0), prepare });
  await press('Map', 'tab');
  await sees('The map could not be drawn');
  await press('Compass', 'tab');
  await moveTo(at(400, 0));
  await sees('Eastfield', page.getByTestId('current-card'));
  await press('Map', 'tab');
  await press('Try again');
  await page.getByTestId('map-drawn').waitFor();
});

test('a second tab is told, and leaves the first one’s data alone', async () => {
  const { context, page, sees } = await open({ at: at(0, 0) });
  await sees('Ballylar');
  const [second, url] = [await context.newPage(), page.url()];
  await second.goto(url);
  await sees('Open in another tab', second);
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await sees('Ballylar', second);
});

test('seeded random taps, moves and permission changes never crash or hang the app', async () => {
  const prepare = ({ context }) => context.addInitScript('window.open = () => null');
  const { context, page, moveTo, face, sees } = await open({ at: at(0, 0), prepare });
  const random = seededRandom(13);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const visible = (selector) => page.locator(selector).filter({ visible: true });
  const tapControl = async () => {
    // Only what is on top can be reached, so a tap goes to wherever a control's middle is.
    const boxes = await visible(
      '[role=button], [role=tab], [role=radio], [role=switch]',
    ).evaluateAll((controls) =>
      controls
        .map((control) => control.getBoundingClientRect().toJSON())
        .filter(({ top, bottom }) => top >= 0 && bottom <= 844),
    );
    const box = pick(boxes);
    if (box) await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  };
  const steps = [
    ...Array(6).fill(tapControl),
    () => page.mouse.click(random() * 390, random() * 844),
    () => page.keyboard.type(pick(['glebe', '53.034, -7.3', "%'", 'S 47 98'])),
    () => moveTo(at(random() * 2400 - 1000, random() * 1600 - 800), pick([5, 30, 500])),
    () => face(random() * 360),
    () =>
      context.clearPermissions().then(() => context.grantPermissions(pick([[], ['geolocation']]))),
  ];
  for (let step = 0; step < 300; step++) {
    await pick(steps)();
    expect(await page.locator('#root').innerText()).not.toMatch(
      /^\s*$|Something went wrong|Reinstall|could not be read/,
    );
  }
  await page.reload();
  await sees(/Compass|Compás|1 of 3|1 as 3/);
}, 240_000);
