import { browserSuite, seriousViolations } from '../support/browserSuite';
import { at } from '../support/district';

const open = browserSuite();
const withScript = (script) => ({ prepare: ({ page }) => page.addInitScript(script) });

test('the heading holds as the phone is raised to upright and past it', async () => {
  const { page, face, sees } = await open({ at: at(0, 0) });
  for (const [headingDeg, tiltDeg] of [
    [90, 0],
    [180, 70],
    [270, 90],
    [45, 120],
  ]) {
    await face(headingDeg, tiltDeg);
    await sees(new RegExp(`^${headingDeg}°`), page.getByTestId('heading'));
    expect(await page.getByText('The heading is unreliable').count()).toBe(0);
  }
});

test('a phone held still has a live heading again on coming back to the Compass', async () => {
  const { page, face, press, sees } = await open({ at: at(0, 0) });
  await face(90);
  await sees('Eastfield', page.getByTestId('facing-card'));
  await press('History', 'tab');
  await sees('No townlands visited yet');
  await press('Compass', 'tab');
  await sees(/^Facing$/, page.getByTestId('facing-card'));
});

test('nothing moves when “Near the boundary” comes', async () => {
  const { page, face, moveTo, sees } = await open({ at: at(0, 0) });
  await face(90);
  await sees('Eastfield', page.getByTestId('facing-card'));
  const boxes = () =>
    Promise.all(['current-card', 'heading'].map((id) => page.getByTestId(id).boundingBox()));
  const before = await boxes();
  await moveTo(at(185, 0));
  await sees('Near the boundary with Eastfield');
  expect(await boxes()).toEqual(before);
});

// As WebKit does: no absolute event, and no event at all until a tap has asked.
const asSafari = (answer) => `
  delete window.ondeviceorientationabsolute;
  DeviceOrientationEvent.requestPermission = async () => {
    if (!navigator.userActivation.isActive) throw new DOMException('No gesture', 'NotAllowedError');
    const fields = { webkitCompassHeading: 92, webkitCompassAccuracy: 10 };
    const send = () => dispatchEvent(Object.assign(new Event('deviceorientation'), fields));
    if ('${answer}' === 'granted') setInterval(send, 50);
    return '${answer}';
  };`;

test.each([
  ['granted', /^9[01]°/],
  ['denied', 'The compass was not allowed'],
])('Safari is asked for its compass from a tap (%s)', async (answer, outcome) => {
  const phone = await open({ at: at(0, 0), hasCompass: false, ...withScript(asSafari(answer)) });
  await phone.press('Turn on the compass');
  await phone.sees(outcome);
  expect(await phone.page.getByRole('button', { name: 'Turn on the compass' }).count()).toBe(0);
});

test('the screen is kept on at the Compass, and not elsewhere', async () => {
  const countLocks = `
    window.locks = 0;
    WakeLock.prototype.request = async () => (locks++, { release: async () => void locks-- });`;
  const { page, press } = await open({ at: at(0, 0), ...withScript(countLocks) });
  await page.waitForFunction('locks === 1');
  await press('Settings', 'tab');
  await page.waitForFunction('locks === 0');
  await press('Compass', 'tab');
  await page.waitForFunction('locks === 1');
});

test('a browser says that it cannot record a walk', async () => {
  const { press, sees } = await open({ at: at(0, 0) });
  await press('Location menu');
  await sees('A browser cannot record with the screen off');
});

test('Diagnostics copies the sensors’ state, with no place', async () => {
  const { page, context, face, press, sees } = await open({ at: at(0, 0) });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await sees('Ballylar');
  await press('Settings', 'tab');
  await press('Diagnostics');
  await face(90);
  await sees('Heading: good');
  await press('Copy');
  await sees('Copied');
  const copied = await page.evaluate('navigator.clipboard.readText()');
  expect(copied).toContain('Fix: good, ±5 m');
  expect(copied).not.toMatch(/Ballylar|53\.0/);
  expect(await seriousViolations(page)).toEqual([]);
});
