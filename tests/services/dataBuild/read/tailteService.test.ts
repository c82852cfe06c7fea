import { existsSync, utimesSync } from 'node:fs';

import { readManifest } from '@/services/dataBuild/write/output';

import { box } from '../../../support/district';
import { FOLDERS, scratchFolder } from '../../../support/folders';
import { areasIn, buildDistrict } from '../../../support/officialFixtures';
import { FAULTS, serveArcGis } from '../../../support/publisherServers';

const scratch = scratchFolder();
const row = (TD_ID, ENGLISH, GAEILGE, LOGAINM_ID, ring) => ({
  fields: { TD_ID, ENGLISH, GAEILGE, LOGAINM_ID },
  outline: [[ring]],
});
const ROWS = [
  row('1', 'BALLYLAR', 'Baile Eile', 1, box(-310, -200, 210, 200)),
  row('2', 'WESTFIELD', ' ', 502, box(-800, -200, -310, 200)),
  row('3', 'OVERLAY', ' ', 0, box(-250, -500, 150, -300)),
  row('4', 'NOWHERE', 'Áit ar Bith', 504, box(3000, 0, 3100, 100)),
  row('5', 'EASTFIELD', 'An Gort Thoir', 505, box(210, -200, 700, 200)),
];
const SECOND_PAGE = /resultOffset=2&/;

let server;
beforeEach(async () => void (server = await serveArcGis(ROWS)));
afterEach(() => server.close());

const build = (env) =>
  buildDistrict(scratch('out'), ['--tailte-names'], {
    TOWNLAND_TAILTE_URL: `${server.url}/0`,
    TOWNLAND_CACHE: scratch('cache'),
    TOWNLAND_RETRY_MS: '1',
    ...env,
  });
const offsets = () => server.seen.requests.flatMap((url) => /Offset=(\d+)/.exec(url)?.[1] ?? []);

test('fills only the names and ids that are missing, from every page', async () => {
  const { stdout } = await build();
  expect(stdout).toMatch(/4 of 5 outlines matched\n +1 Irish names filled\n +2 Logainm ids filled/);
  expect(stdout).toMatch(/not matched:\n +Nowhere \(t4\)/);
  const before = await areasIn(FOLDERS.district);
  expect(await areasIn(scratch('out'))).toEqual({
    ...before,
    r9: { ...before.r9, nameGa: 'An Gort Thoir', logainmId: '505' },
    r11: { ...before.r11, logainmId: '502' },
  });
  expect([offsets(), server.seen.mostAtOnce]).toEqual([['0', '2', '4'], 1]);
  expect(readManifest(scratch('out')).sources[1].source).toBe('tailteNames');
});

test('tries again after a dropped connection, silence and an error inside a 200', async () => {
  server.spoil(SECOND_PAGE, FAULTS.dropped, FAULTS.silent, FAULTS.body({ error: { code: 504 } }));
  expect((await build({ TOWNLAND_TIMEOUT_MS: '1500' })).stdout).toContain('4 of 5 outlines');
  expect(offsets()).toEqual(['0', '2', '2', '2', '2', '4']);
});

test('gives up on a lasting 500, goes on from there, and starts afresh after a week', async () => {
  server.spoil(SECOND_PAGE, ...Array(4).fill(FAULTS.status(500)));
  expect((await build()).stderr).toMatch(/answered 500\. .*leave out --tailte-names/);
  expect((await build()).code).toBe(0);
  expect(offsets()).toEqual(['0', '2', '2', '2', '2', '2', '4']);

  const weekAgo = new Date(Date.now() - 7.1 * 86_400_000);
  utimesSync(scratch('cache', 'tailte', 'started'), weekAgo, weekAgo);
  await build();
  expect(offsets().slice(7)).toEqual(['0', '2', '4']);
});

test.each([
  ['hold 2 townlands, but it counts 5', SECOND_PAGE, FAULTS.body({ features: [] })],
  ['"features" has changed', SECOND_PAGE, FAULTS.body({ rows: [] })],
  [
    'answered 499 (Token Required)',
    SECOND_PAGE,
    FAULTS.body({ error: { code: 499, message: 'Token Required' } }),
  ],
  [
    'no field LOGAINM_ID',
    /^\/0\?/,
    FAULTS.edited((layer) => ({ ...layer, fields: layer.fields.slice(0, -1) })),
  ],
])('stops with "%s"', async (cause, where, fault) => {
  server.spoil(where, fault);
  const { code, stderr } = await build();
  expect([code, existsSync(scratch('out'))]).toEqual([1, false]);
  expect(stderr).toContain(cause);
  expect(stderr).toMatch(/^Error: Tailte Éireann: .*leave out --tailte-names\.\n$/);
});
