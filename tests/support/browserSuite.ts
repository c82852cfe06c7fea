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
    for (const { context, errors, requests } of phones.splice(0)) {
      await context.close();
      expect(errors).toEqual([]);
      expect(
        requests.filter((url) => !url.startsWith('data:') && new URL(url).origin !== server.url),
      ).toEqual([]);
    }
  });
  afterAll(() => Promise.all([browser.close(), server.close()]));

  return async ({ prepare, ...options } = {}) => {
    const phone = await openPhone(browser, options);
    phones.push(phone);
    await prepare?.(phone);
    await phone.page.goto(server.url);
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
