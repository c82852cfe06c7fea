import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { browserSuite } from '../support/browserSuite';
import { at } from '../support/district';
import { FOLDERS } from '../support/folders';
import { seededRandom } from '../support/random';
import { cutOff, ownSites } from '../support/site';

const open = browserSuite();
const publish = ownSites();

const READY = 'Ready for use offline';
const DATABASE = /\.db$/;
const TILES = /\.mbtiles$/;
const visit = (site, options) =>
  open({ url: site.url, at: at(0, 0), hasServiceWorker: true, ...options });
const hangUp = (response) => response.destroy();
const notFound = (response) => response.writeHead(404).end();
const filesOf = (folder) => readdirSync(folder, { recursive: true }).map(String);

/** Holds files back until the function that it gives is called. */
function holdBack(site, files) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  site.hindrance = { files, handle: (_response, serve) => released.then(serve) };
  return release;
}

function savedFiles(page) {
  return page.evaluate(`(async () => {
    const all = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(all.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname.split('/').pop());
  })()`);
}

test('a first visit shows progress, names the townland before the map arrives, and says when it is ready', async () => {
  const site = await publish(FOLDERS.districtWeb);
  const bytes = readFileSync(path.join(FOLDERS.district, 'townlands.db'));
  let sendRest;
  site.hindrance = {
    files: DATABASE,
    handle(response) {
      response.write(bytes.subarray(0, bytes.length / 2));
      sendRest = () => response.end(bytes.subarray(bytes.length / 2));
    },
  };
  const { page, sees } = await visit(site);
  await sees('Downloading the townlands… • 50%');

  const sendTiles = holdBack(site, TILES);
  sendRest();
  await sees('Ballylar', page.getByTestId('current-card'));
  await sees('Saving the map for use offline…');
  sendTiles();
  await sees(READY);
  expect(site.paths.filter((url) => DATABASE.test(url) || TILES.test(url))).toHaveLength(2);
  expect(site.paths.filter((url) => !url.startsWith('/walks/compass/'))).toEqual([]);

  await page.reload();
  await sees('Ballylar', page.getByTestId('current-card'));
  expect(await page.getByText(READY).count()).toBe(0);
});

test('the browser finds the app installable, with icons that load', async () => {
  const site = await publish(FOLDERS.districtWeb);
  const { page, cdp } = await visit(site);
  const { errors, data } = await cdp.send('Page.getAppManifest');
  const { icons, ...manifest } = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Townland Compass', display: 'standalone' });
  const widths = icons.map(({ src }) =>
    page.evaluate(
      `fetch('${src}').then((r) => r.blob()).then(createImageBitmap).then((i) => i.width)`,
    ),
  );
  expect(await Promise.all(widths)).toEqual([192, 512]);
});

test('the first visit’s own page goes on to the Map with the server gone', async () => {
  const site = await publish(FOLDERS.districtWeb);
  const phone = await visit(site);
  await phone.sees(READY);
  await cutOff(phone, site);
  await phone.press('Map', 'tab');
  await phone.page.getByTestId('map-drawn').waitFor();
});

test.each([true, false])(
  'Settings says so only if storage is refused (granted: %s)',
  async (isGranted) => {
    const prepare = ({ page }) =>
      page.addInitScript(`StorageManager.prototype.persist = async () => ${isGranted}`);
    const { page, press, sees } = await visit(await publish(FOLDERS.districtWeb), { prepare });
    await sees(READY);
    await press('Settings', 'tab');
    await sees(/^Use offline$/);
    expect(await page.getByText('The browser refused').count()).toBe(isGranted ? 0 : 1);
  },
);

test.each([
  ['a dropped connection', DATABASE, hangUp, 'The download did not finish'],
  ['a missing file', DATABASE, notFound, 'The download did not finish'],
  ['a missing reader of data', /sql-wasm/, hangUp, 'The download did not finish'],
  ['a missing reader of history', /wa-sqlite/, notFound, 'The download did not finish'],
  ['a missing worker', /fileWorker/, hangUp, 'The download did not finish'],
  ['a damaged database', DATABASE, (response) => response.end('SQLite'), 'Reinstall the app'],
  ['a map that stops coming', TILES, hangUp, 'Not yet saved for use offline'],
  [
    'a sign-in page for a map',
    TILES,
    (response) => response.end('<html>'),
    'Not yet saved for use offline',
  ],
])('%s has its own message, and trying again mends it', async (_, files, handle, message) => {
  const site = await publish(FOLDERS.districtWeb);
  site.hindrance = { files, handle };
  const { press, sees, errors } = await visit(site, { isFirstLaunch: true });
  await sees(message);
  // SQLite's loader also throws its failure where nothing can catch it.
  expect(errors.splice(0).filter((error) => !/wasm|WebAssembly/.test(error))).toEqual([]);
  site.hindrance = null;
  await press('Try again');
  await sees(READY);
  await press('Skip');
  await sees('Ballylar');
});

test('a history whose worker never arrives ends in a message, not an empty page', async () => {
  const site = await publish(FOLDERS.districtWeb);
  site.hindrance = { files: /\/worker-/, handle: hangUp };
  const prepare = ({ page }) => page.clock.install();
  const { page, sees } = await visit(site, { prepare, isFirstLaunch: true });
  await page.locator('#root [role=progressbar] svg').waitFor();
  await page.clock.runFor(60_000);
  await sees('The download did not finish');
});

test('a saved database that has been damaged is fetched again', async () => {
  const site = await publish(FOLDERS.districtWeb);
  const phone = await visit(site);
  await phone.sees(READY);
  await phone.page.evaluate(`(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    const request = (await cache.keys()).find(({ url }) => url.endsWith('.db'));
    const bytes = new Uint8Array(await (await cache.match(request)).arrayBuffer());
    bytes[8000] ^= 1;
    await cache.put(request, new Response(bytes));
  })()`);
  await phone.page.reload();
  await phone.sees('Ballylar');
  expect(site.paths.filter((url) => DATABASE.test(url))).toHaveLength(2);
});

test('a first visit left again and again, at seeded moments, still ends ready and able to save', async () => {
  const site = await publish(FOLDERS.districtWeb);
  const random = seededRandom(7);
  async function prepare({ page }) {
    for (let stayMs = 0; stayMs < 1500; stayMs += random() * 200) {
      await page.goto(site.url, { waitUntil: 'commit' });
      await page.waitForTimeout(stayMs);
      await page.goto('about:blank');
    }
  }
  const phone = await visit(site, { prepare });
  const { page, press, sees } = phone;
  await press('Settings', 'tab');
  await press('Gaeilge', 'radio');
  await sees('Réidh le húsáid as líne');
  await cutOff(phone, site);
  await page.reload();
  await sees('An Baile Láir', page.getByTestId('current-card'));
  await sees('Socruithe');
});

test('an update waits whole, then replaces code and data together and keeps the history', async () => {
  const site = await publish(FOLDERS.districtWeb);
  const phone = await visit(site, { prepare: ({ page }) => page.clock.install() });
  const { page, press, sees } = phone;
  await sees(READY);
  await press('History', 'tab');
  await page.clock.runFor(40_000);
  await page.getByTestId('visit').waitFor();

  site.folder = FOLDERS.sampleWeb;
  const sendTiles = holdBack(site, TILES);
  const lookForUpdate = 'navigator.serviceWorker.ready.then((app) => void app.update())';
  await page.evaluate(lookForUpdate);
  await page.reload();
  await sees('Ballylar', page.getByTestId('current-card'));
  sendTiles();
  await sees('An update is ready');

  // The old version still has its own map, although the site no longer does.
  await cutOff(phone, site);
  await press('Map', 'tab');
  await page.getByTestId('map-drawn').waitFor();
  await press('Restart');
  await sees('Sample data');
  await sees(/Hy-Brasil|Tirnanog/, page.getByTestId('current-card'));
  await press('History', 'tab');
  await sees('Ballylar', page.getByTestId('visit'));

  const newNames = filesOf(FOLDERS.sampleWeb).map((file) => path.basename(file));
  const saved = await savedFiles(page);
  expect(saved.filter((name) => !newNames.includes(name))).toEqual([]);
  expect(saved.filter((name) => DATABASE.test(name))).toHaveLength(1);
});

test('a page that is not on HTTPS says so, and fetches no data', async () => {
  const site = await publish(FOLDERS.districtWeb);
  const prepare = ({ page }) =>
    page.addInitScript("Object.defineProperty(window, 'isSecureContext', { value: false })");
  const { sees } = await visit(site, { prepare, isFirstLaunch: true });
  await sees('This needs a secure address');
  expect(site.paths.filter((url) => DATABASE.test(url))).toEqual([]);
});
