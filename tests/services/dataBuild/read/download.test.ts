import { cpSync, mkdirSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { readManifest } from '@/services/dataBuild/write/output';

import { command } from '../../../support/commands';
import { FOLDERS, scratchFolder } from '../../../support/folders';
import { listen } from '../../../support/server';

const scratch = scratchFolder();
let server, requested, spoil;

beforeEach(async () => {
  // A checkout with no data folder beside it, so that the build turns to the download.
  mkdirSync(scratch('app'));
  for (const name of ['services', 'utils', 'node_modules', 'tsconfig.json'])
    symlinkSync(path.resolve(name), scratch('app', name));
  [requested, spoil] = [[], null];
  server = await listen((request, response) => {
    requested.push(request.url);
    const bytes = readFileSync(path.join(FOLDERS.districtSources, request.url));
    if (spoil && request.url === '/baronies.zip') spoil(response, bytes);
    else response.end(bytes);
  });
});
afterEach(() => server.close());

const run = (name, args = [], env = {}) =>
  command(name, args, { cwd: scratch('app'), env: { TOWNLAND_DOWNLOAD_URL: server.url, ...env } });
const start = (env) => run('withData', ['--version'], env);
const manifest = () => readManifest(scratch('app', 'assets/generated'));
const refuse = (response) => response.writeHead(503).end();

test('downloads the five zips once, and ends with counts', async () => {
  expect((await run('data')).stdout).toMatch(/11 townland areas/);
  await run('data');
  expect(requested).toHaveLength(5);
});

test.each([
  ['the server answered 503', refuse],
  ['this is a web page', (response) => response.end('<html>Sign in to the wifi</html>')],
  [
    'the download failed',
    (response, bytes) =>
      response
        .writeHead(200, { 'content-length': bytes.length })
        .write(bytes.subarray(0, 50), () => response.destroy()),
  ],
])('when %s, it says so, caches no bad file and can go on later', async (cause, respond) => {
  spoil = respond;
  expect(await run('data')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`baronies.zip: ${cause}`),
  });
  expect(readdirSync(scratch('app', '.cache/townlands.ie'))).toEqual([
    'civil_parishes.zip',
    'townlands.zip',
  ]);
  spoil = null;
  expect((await run('data')).code).toBe(0);
});

describe('starting the app', () => {
  test('builds the data only when it is missing or out of date', async () => {
    await start();
    const { builtAt } = manifest();
    await start();
    expect(manifest().builtAt).toBe(builtAt);
    await start({ TOWNLAND_SOURCES: 'sample' });
    expect(manifest().isSample).toBe(true);
  });

  test('falls back to the sample when the download fails and there is no data', async () => {
    spoil = refuse;
    expect(await start()).toMatchObject({ code: 0, stdout: expect.stringContaining('503') });
    expect(manifest().isSample).toBe(true);
  });

  test('keeps the last good data when the download fails', async () => {
    cpSync(FOLDERS.district, scratch('app', 'assets/generated'), { recursive: true });
    spoil = refuse;
    expect((await start()).stdout).toMatch(/503[^]*Keeping the last good data/);
    expect(manifest()).toEqual(readManifest(FOLDERS.district));
  });
});
