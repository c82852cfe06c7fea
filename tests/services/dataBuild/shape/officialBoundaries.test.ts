import { readFileSync, utimesSync, writeFileSync } from 'node:fs';

import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';
import { readManifest } from '@/services/dataBuild/write/output';
import { decodeOutline } from '@/utils/geometry/outline';

import { ask, command } from '../../../support/commands';
import { at, box, districtLevels, ringOf } from '../../../support/district';
import { FOLDERS, scratchFolder } from '../../../support/folders';
import {
  areasIn,
  buildDistrict,
  inGrid,
  tailteRow,
  writeRows,
} from '../../../support/officialFixtures';
import { listen } from '../../../support/server';

const scratch = scratchFolder();
const BALLYLAR = tailteRow(1, 'BALLYLAR', [[box(-300, -200, 300, 200)]]);

test('official outlines replace, clip and add townlands, and the build says which', async () => {
  const tailte = writeRows(scratch('tailte.geojson'), [
    BALLYLAR,
    tailteRow(2, 'SOUTHFIELD', [[box(-800, -600, 700, -200)]], { TD_GAEILGE: 'An Gort Theas' }),
    tailteRow(3, 'MUCKANAGHEDERDAUHAULIA AND CHARLESTOWN', [[box(-4000, 5000, 4000, 14000)]]),
    tailteRow(4, "O'HARA'S ISLAND", [[box(700, -100, 800, 100)]]),
    tailteRow(5, 'INTRUDER', [[box(-700, -100, -600, 0)]]),
  ]);
  const osniRows = [
    { fields: { TownlandNa: 'GLEBE', TOWNLAND_I: 8 }, outline: [[box(-200, 19800, 300, 20200)]] },
    {
      fields: { TownlandNa: 'NEW TAKE', TOWNLAND_I: 9 },
      outline: [[box(900, 19000, 1400, 19500)]],
    },
  ];
  const osni = writeRows(scratch('osni.zip'), inGrid(osniRows, 'irishGrid'));
  utimesSync(tailte, new Date('2024-05-06'), new Date('2024-05-06'));

  const { stdout, stderr } = await buildDistrict(scratch('out'), ['--official', tailte, osni]);
  expect(stderr).toBe('');
  expect(stdout).toMatch(/4 of 7 outlines matched\n +1 Irish names filled/);
  expect(stdout).toMatch(/added:\n +O'Hara's Island \(t4\)\n +New Take \(n9\)\n/);
  expect(stdout).toMatch(/left out.*\n +Intruder \(t5\)\n/);
  expect(stdout).toMatch(/vanish:\n +Overlay \(r16\)\n/);

  const areas = await areasIn(scratch('out'));
  expect(areas).toMatchObject({
    r10: { nameEn: 'Ballylar', nameGa: 'An Baile Láir', areaHa: expect.closeTo(24, 0) },
    r9: { areaHa: expect.closeTo(16, 0), minX: areas.r10.maxX },
    r15: { nameGa: 'An Gort Theas' },
    r18: { accuracyM: 20, areaHa: expect.closeTo(7200, -2) },
    t4: { nameEn: "O'Hara's Island", jurisdiction: 'IE' },
    n9: { nameEn: 'New Take', jurisdiction: 'NI' },
  });
  expect(areas.t5).toBeUndefined();

  const points = [at(250, 0), at(350, 0), at(0, -400), at(750, 0), at(-650, -50), at(250, 20000)];
  const [island, ballylar, ...located] = await ask(scratch('out'), [
    { area: 't4' },
    { area: 'r10' },
    ...points,
  ]);
  expect(located.map(({ townland }) => townland)).toEqual(['r10', 'r9', 'r16', 't4', 'r11', 'r20']);
  const hierarchy = ['r100', 'r200', 'r300', 'r400'];
  expect([island, ballylar]).toMatchObject([
    { hierarchy, neighbours: ['r9', 'r17'] },
    { hierarchy },
  ]);

  expect(readManifest(scratch('out'))).toMatchObject({
    estimatedCount: 0,
    sources: [
      { source: 'townlands' },
      { date: '2024-05-06', credit: expect.stringContaining('© Tailte Éireann') },
      { credit: expect.stringMatching(/Crown copyright and database right \(20\d\d\)/) },
      { source: 'baseMap' },
      { source: 'terrain' },
    ],
  });
});

test('an edge that two files share is simplified to one line', async () => {
  const edge = Array.from({ length: 201 }, (_, i) => [200 + 9 * Math.sin(i / 7), 2 * i - 200]);
  const west = tailteRow(1, 'BALLYLAR', [[ringOf([-300, -200], ...edge, [-300, 200])]]);
  const east = tailteRow(2, 'EASTFIELD', [[ringOf([700, -200], ...edge, [700, 200])]]);
  const files = [writeRows(scratch('a.json'), [west]), writeRows(scratch('b.zip'), [east])];
  await buildDistrict(scratch('out'), ['--official', files[0], '--official', files[1]]);
  const { r10, r9 } = await areasIn(scratch('out'));
  const [ours, theirs] = [r10, r9].map(({ geometry }) =>
    decodeOutline(geometry)
      .flat(2)
      .filter(([x, y]) => x >= r9.minX && x <= r10.maxX && y > r9.minY && y < r9.maxY)
      .map(String),
  );
  expect(new Set(ours)).toEqual(new Set(theirs));
  expect(ours.length).toBeGreaterThan(10);
  expect(ours.length).toBeLessThan(100);
});

test('the version follows the official outlines', async () => {
  const versions = [readManifest(FOLDERS.district).version];
  for (const row of [BALLYLAR, tailteRow(1, 'BALLYLAR', [[box(-300, -200, 310, 200)]])]) {
    await buildDistrict(scratch('out'), ['--official', writeRows(scratch('a.json'), [row])]);
    versions.push(readManifest(scratch('out')).version);
  }
  expect(new Set(versions).size).toBe(3);
});

test.each([
  [['--sources', 'sample', '--official', 'a.json'], 'The sample is invented'],
  [['--sources', 'sample', 'a.json'], 'Boundary files follow --official'],
])('%j is refused', async (args, cause) => {
  expect(await command('data', [...args, '--out', scratch('out')])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(cause),
  });
});

test('starting the app calls no service, and never replaces official data', async () => {
  const requests = [];
  const server = await listen((request, response) => response.end(String(requests.push(request))));
  const env = {
    TOWNLAND_SOURCES: scratch('in'),
    TOWNLAND_DATA: scratch('out'),
    TOWNLAND_CACHE: scratch('cache'),
    TOWNLAND_TAILTE_URL: server.url,
    TOWNLAND_LOGAINM_URL: server.url,
  };
  const start = (more) =>
    command('withData', ['--version'], { env: { ...env, LOGAINM_API_KEY: 'k', ...more } });
  try {
    writeLevelZips(scratch('in'), districtLevels());
    await command('data', ['--official', writeRows(scratch('a.json'), [BALLYLAR])], { env });
    const file = scratch('out', 'townlands.json');
    const ofOlderCode = readFileSync(file, 'utf8').replace(/("inputKey": "\w+-)\w+/, '$1old');
    writeFileSync(file, ofOlderCode);
    expect((await start()).stdout).toContain('Keeping the data with official sources');
    expect(readFileSync(file, 'utf8')).toBe(ofOlderCode);

    utimesSync(scratch('in', 'townlands.zip'), 1, 1);
    expect((await start()).stdout).toContain('though the source has changed');
    expect((await start({ TOWNLAND_SOURCES: 'sample' })).stdout).toContain('Keeping the data');
    expect(readFileSync(file, 'utf8')).toBe(ofOlderCode);

    const { format, hasOfficialSources, ...ofFirstFormat } = JSON.parse(ofOlderCode);
    writeFileSync(file, JSON.stringify(ofFirstFormat));
    expect(await start()).toMatchObject({ code: 1, stderr: expect.stringContaining('format 1') });
    expect(readManifest(scratch('out'))).toEqual(ofFirstFormat);
    expect(requests).toEqual([]);
  } finally {
    await server.close();
  }
});
