import { readFileSync } from 'node:fs';

import { launchChromium, openPhone, serveFolder } from './browser';
import { FOLDERS } from './folders';

/**
 * Call at the top of a browser test file. Gives a function that opens the app on a new phone.
 * Every test fails on a page error or on a request that leaves the app's own origin.
 */
export function browserSuite(folder = FOLDERS.districtWeb) {
  let browser, server;
  const phones = [];
  beforeAll(async () => {
    [browser, server] = await Promise.all([launchChromium(), serveFolder(folder)]);
  });
  afterEach(async () => {
    for (const { context, errors, requests, origin } of phones.splice(0)) {
      await context.close();
      expect(errors).toEqual([]);
      expect(
        requests.filter((url) => !url.startsWith('data:') && new URL(url).origin !== origin),
      ).toEqual([]);
    }
  });
  afterAll(() => Promise.all([browser.close(), server.close()]));

  return async ({ prepare, isFirstLaunch, url = server.url, ...options } = {}) => {
    const phone = await openPhone(browser, options);
    phones.push({ ...phone, origin: new URL(url).origin });
    await prepare?.(phone);
    await phone.page.goto(url);
    if (!isFirstLaunch) await phone.press('Skip');
    return phone;
  };
}

export async function seriousViolations(page) {
  await page.evaluate(readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8'));
  const { violations } = await page.evaluate('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** The opacities that an element takes over a second. */
export async function opacitiesOf(locator) {
  const seen = new Set();
  for (let i = 0; i < 5; i++) {
    seen.add(await locator.evaluate((element) => getComputedStyle(element).opacity));
    await locator.page().waitForTimeout(200);
  }
  return seen;
}

const MAP_COLOURS = {
  land: [248, 248, 241],
  boundary: [70, 84, 75],
  highlight: [252, 234, 163],
};

/** The share of an element's pixels that have one of the light map's colours, once it has come to rest. */
export async function shareOfColour(locator, name) {
  await locator.page().waitForTimeout(2500);
  return locator.page().evaluate(
    `(async () => {
      const bytes = Uint8Array.from(atob('${(await locator.screenshot()).toString('base64')}'), (c) => c.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      let count = 0;
      for (let i = 0; i < data.length; i += 4) {
        if ([${MAP_COLOURS[name]}].every((level, channel) => Math.abs(data[i + channel] - level) < 25)) count++;
      }
      return count / (data.length / 4);
    })()`,
  );
}
