import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { downloadFile } from '@/services/dataBuild/read/network/download';
import { withTemporaryPath } from '@/services/dataBuild/temporary';

import { FOLDERS, scratchFolder } from '../../../support/folders';
import { buildDistrict } from '../../../support/officialFixtures';
import { listen } from '../../../support/server';

const scratch = scratchFolder();
const DATA = ['--import', 'tsx', 'services/cli/data.ts'];
const district = () => ['--sources', FOLDERS.districtSources, '--out', scratch('out')];

beforeEach(() => {
  mkdirSync(scratch('out'));
  writeFileSync(scratch('out', 'townlands.db'), 'last good');
});

function expectUntouched(...others) {
  expect(readdirSync(scratch()).sort()).toEqual([...others, 'out'].sort());
  expect(readFileSync(scratch('out', 'townlands.db'), 'utf8')).toBe('last good');
}

test('Ctrl-C stops a build that is under way, and leaves nothing behind', async () => {
  const env = { ...process.env, LOGAINM_API_KEY: 'k', TOWNLAND_CACHE: scratch('cache') };
  let build;
  // The build is half done when it asks for Logainm, which never answers.
  const server = await listen(() => build.kill('SIGINT'));
  build = spawn(process.execPath, [...DATA, ...district()], {
    env: { ...env, TOWNLAND_LOGAINM_URL: server.url },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const [[said], [code]] = await Promise.all([once(build.stderr, 'data'), once(build, 'close')]);
  await server.close();
  expect([code, String(said)]).toEqual([130, 'Stopped by Ctrl-C.\n']);
  expectUntouched('cache');
});

test('too little memory is named', async () => {
  writeFileSync(scratch('vast.geojson'), `[${'[[]],'.repeat(5e6)}0]`);
  const { code, stderr } = await buildDistrict(
    scratch('out'),
    ['--official', scratch('vast.geojson')],
    {
      NODE_OPTIONS: '--max-old-space-size=128',
    },
  );
  expect([code, stderr]).toEqual([
    1,
    expect.stringMatching(/^Error: There is too little memory.*\n$/),
  ]);
  expectUntouched('vast.geojson');
});

test('a disk that takes no more is named', async () => {
  const limited = [
    '-c',
    'ulimit -f 8 && exec "$@"',
    'sh',
    process.execPath,
    ...DATA,
    ...district(),
  ];
  const env = { ...process.env, LOGAINM_API_KEY: '', TSX_DISABLE_CACHE: '1' };
  const stderr = await new Promise((resolve) =>
    execFile('sh', limited, { env }, (_error, _stdout, text) => resolve(text)),
  );
  expect(stderr).toMatch(/^Error: The disk is full.*\n$/);
  expectUntouched();
});

test("what a killed process left is removed next time, and a running one's is not", async () => {
  const [ended, running] = [spawnSync('true').pid, process.pid].map(
    (pid) => `out.part-${pid}-0123abcd`,
  );
  for (const name of [ended, running]) mkdirSync(scratch(name));
  await withTemporaryPath(scratch('out'), async () => {});
  expectUntouched(running);
});

test('two downloads of one file at once both end with the whole of it', async () => {
  const waiting = [];
  const server = await listen((_, response) => {
    response.write('first half, ');
    if (waiting.push(response) === 2) for (const each of waiting) each.end('second half');
  });
  const download = () => downloadFile({ url: server.url, file: scratch('file'), log: () => {} });
  await Promise.all([download(), download()]).finally(server.close);
  expect(readFileSync(scratch('file'), 'utf8')).toBe('first half, second half');
  expectUntouched('file');
});
