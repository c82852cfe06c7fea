import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { mainNameOf, PLACE } from '@/services/dataBuild/read/logainm/place';
import { readManifest } from '@/services/dataBuild/write/output';

import { ask } from '../../../support/commands';
import { at } from '../../../support/district';
import { scratchFolder } from '../../../support/folders';
import { areasIn, buildDistrict } from '../../../support/officialFixtures';
import { FAULTS, serveLogainm } from '../../../support/publisherServers';

const scratch = scratchFolder();
const KEY = 'an-invented-key';
const [LAOIS, DERRY] = [100001, 100002];

function place(id, kind, county, [en, ga], { lat, lon }, more = {}) {
  const placenames = [
    { language: 'en', wording: en, main: true },
    { language: 'ga', wording: 'Seanainm', main: false },
    { language: 'ga', wording: ga, main: true },
  ];
  const geography = { coordinates: [{ latitude: lat, longitude: lon }] };
  return { id, kind, county, placenames, geography, ...more };
}

const PLACES = [
  place(LAOIS, 'CON', null, ['Laois', 'Laoighis'], at(0, 0), {
    includedIn: [{ id: 900, nameEN: 'Leinster' }],
  }),
  place(DERRY, 'CON', null, ['Derry', 'Doire Cholm Cille'], at(0, 20000)),
  place(900, null, null, ['Leinster', 'Cúige Laighean'], at(0, 0)),
  place(10, 'PAR', LAOIS, ['Kiltest', 'Cill na Tástála'], at(0, 0)),
  place(20, 'BAR', LAOIS, ['Upper Test', 'Tástáil Uachtarach'], at(0, 0)),
  // Ballylar has the first of these ids.
  { id: 34788, replacementID: 31 },
  place(31, 'BF', LAOIS, ['Ballinlar', 'Baile an Láir'], at(0, 0), {
    glossary: [{ id: 1, headword: 'baile', translation: 'home place', forms: ['bhaile'] }],
  }),
  place(32, 'BF', LAOIS, ['Eastfield', 'An Gort Thoir'], at(400, 0)),
  place(33, 'BF', LAOIS, ['Westfield', 'Rófhada ó Bhaile'], at(-3000, 0)),
  place(34, 'BF', LAOIS, ['Overlay', 'Ceann Amháin'], at(0, -400)),
  place(35, 'BF', LAOIS, ['Overlay', 'Ceann Eile'], at(10, -400)),
  place(36, 'BF', LAOIS, ["Kelly's Ring", 'Contae Eile'], at(500, 20000)),
  place(37, 'BF', DERRY, ['Glebe', 'Gléib Dhoire'], at(0, 20000)),
];
const SECOND_PAGE = /CategoryID=BF&Page=2/;

let server;
beforeEach(async () => void (server = await serveLogainm(KEY, PLACES)));
afterEach(() => server.close());

const build = (key = KEY, args = []) =>
  buildDistrict(scratch('out'), args, {
    LOGAINM_API_KEY: key,
    TOWNLAND_LOGAINM_URL: `${server.url}/`,
    TOWNLAND_CACHE: scratch('cache'),
    TOWNLAND_RETRY_MS: '1',
  });
const timesAsked = (pattern) => server.seen.requests.filter((url) => pattern.test(url)).length;

test("Logainm's names, ids and meanings win, and its key is kept nowhere", async () => {
  server.spoil(SECOND_PAGE, FAULTS.status(500), FAULTS.dropped);
  const { stdout, stderr } = await build();
  expect(stderr).toBe('');
  expect(await areasIn(scratch('out'))).toMatchObject({
    r10: { nameEn: 'Ballylar', nameGa: 'Baile an Láir', logainmId: '31' },
    r9: { nameGa: 'An Gort Thoir', logainmId: '32' },
    r20: { nameGa: 'Gléib Dhoire', logainmId: '37' },
    r100: { nameGa: 'Cill na Tástála', logainmId: '10' },
    r200: { nameGa: 'Tástáil Uachtarach', logainmId: '20' },
    r301: { nameGa: 'Doire Cholm Cille', logainmId: String(DERRY) },
    r400: { nameGa: 'Cúige Laighean', logainmId: '900' },
    // The position disagrees, two places fit, the county disagrees, and the namesake is elsewhere.
    r11: { nameGa: 'An Mhóin Mhór', logainmId: null },
    r16: { logainmId: null },
    r19: { logainmId: null },
    w14: { logainmId: null },
  });
  expect(stdout).toMatch(/8 of 16 areas found in Logainm[^]*8 not found in Logainm:[^]*Westfield/);

  const [northfield, byOldName] = await ask(scratch('out'), [
    { area: 'r13' },
    { search: 'An Baile Láir' },
  ]);
  expect(northfield.glossary).toMatchObject([
    { elementGa: 'baile', meaningEn: 'home place' },
    { elementGa: 'cloch' },
  ]);
  expect(byOldName.ids).toContain('r10');
  expect(readManifest(scratch('out')).sources[1].credit).toContain('Government of Ireland');

  const written = readdirSync(scratch(), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(path.join(parentPath, name), 'latin1'));
  expect(written.length).toBeGreaterThan(10);
  expect([stdout, ...server.seen.requests, ...written].join()).not.toContain(KEY);
  expect(server.seen.mostAtOnce).toBe(1);
});

test('an id that Logainm does not know is kept and reported', async () => {
  server.spoil(/^\/34788/, FAULTS.status(404));
  expect((await build()).stdout).toMatch(/not found in Logainm:[^]*Ballylar \(r10\)/);
  expect((await areasIn(scratch('out'))).r10.logainmId).toBe('34788');
});

test('the sample never takes Logainm', async () => {
  await build(KEY, ['--sources', 'sample']);
  expect([readManifest(scratch('out')).sources.length, server.seen.requests]).toEqual([1, []]);
});

const withoutField = (field) =>
  FAULTS.edited((page) => ({
    ...page,
    results: page.results.map((each) => ({ ...each, [field]: undefined })),
  }));

test.each([
  ['401, which means a bad key', 'a-wrong-key', /^$/, []],
  ['a stray character', 'two\nlines', /^$/, []],
  ['answered 500', KEY, SECOND_PAGE, Array(4).fill(FAULTS.status(500))],
  ['a redirect', KEY, SECOND_PAGE, [FAULTS.status(302, { location: '/elsewhere' })]],
  ['"results.0.placenames" has changed', KEY, SECOND_PAGE, [withoutField('placenames')]],
  ['"geography" may have changed', KEY, /PlaceID/, Array(99).fill(withoutField('geography'))],
])('stops with "%s"', async (cause, key, where, faults) => {
  server.spoil(where, ...faults);
  const { code, stdout, stderr } = await build(key);
  expect([code, existsSync(scratch('out')), timesAsked(/elsewhere/)]).toEqual([1, false, 0]);
  expect(stderr).toContain(cause);
  expect(stderr).toMatch(/^Error: Logainm: .*unset LOGAINM_API_KEY\.\n$/);
  expect(stdout + stderr).not.toContain(key);
});

test('a short page stops the build, and is asked for again by the next', async () => {
  server.spoil(
    SECOND_PAGE,
    FAULTS.edited((page) => ({ ...page, results: [] })),
  );
  expect((await build()).stderr).toContain('hold 4 places, but it counts 6');
  expect([(await build()).code, timesAsked(SECOND_PAGE)]).toEqual([0, 2]);
});

test('a place is read as the data dictionary writes it too, and again from the cache', () => {
  const parsed = PLACE.parse({
    ID: 5,
    Placenames: [{ Language: 'ga', Wording: 'An Baile', Main: false }],
    Geography: { Coordinates: [{ Latitude: 53, Longitude: -7 }] },
    Glossary: { Headword: 'baile', Translation: 'town' },
    IncludedIn: null,
  });
  expect(mainNameOf(parsed, 'ga')).toBe('An Baile');
  expect(parsed).toMatchObject({ id: 5, glossary: [{ translation: 'town' }], includedIn: [] });
  expect(PLACE.parse(JSON.parse(JSON.stringify(parsed)))).toEqual(parsed);
});
