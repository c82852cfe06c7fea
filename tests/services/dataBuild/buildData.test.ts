import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import AdmZip from 'adm-zip';

import { openDataFolder } from '@/services/cli/nodeDatabase';
import { writeLevelZips, zipShapefile } from '@/services/dataBuild/sample/writeShapefile';
import { readArea, readPresets } from '@/services/townlands/areas';
import { createTownlands } from '@/services/townlands/townlands';
import { decodeOutline } from '@/utils/geometry/outline';

import { ask, command } from '../../support/commands';
import { at, box, districtLevels, townlandRow } from '../../support/district';
import { FOLDERS, scratchFolder } from '../../support/folders';

const scratch = scratchFolder();
const db = openDataFolder(FOLDERS.district);
const build = () => command('data', ['--sources', scratch('in'), '--out', scratch('out')]);
const names = (areas) => areas.map(({ nameEn }) => nameEn);

test('a townland keeps its names, Logainm id, area, hierarchy and neighbours', async () => {
  const area = await readArea(db, 'r10');
  expect(area).toMatchObject({
    nameEn: 'Ballylar',
    nameGa: 'An Baile Láir',
    logainmId: '34788',
    areaHa: expect.closeTo(20, 0),
    accuracyM: 20,
  });
  expect(names(area.hierarchy)).toEqual(['Kiltest', 'Upper Test', 'Laois', 'Leinster']);
  expect(names(area.neighbours)).toEqual(['Eastfield', 'Northfield', 'Southfield', 'Westfield']);
});

test.each([
  ['a remark is no Logainm id', 'r11', { logainmId: null }],
  ['a missing Irish name is null', 'r9', { nameGa: null }],
  ['a way has a w id', 'w14', { nameEn: 'Glebe' }],
  ['a Gaeltacht name is the Irish one', 'r17', { nameEn: 'Overwater', nameGa: 'Na Tuairíní' }],
  ["the source's accuracy is kept", 'r18', { accuracyM: 150 }],
  [
    'with no county, the nearest is taken',
    'r15',
    { hierarchy: [{ id: 'r200' }, { id: 'r300' }, { id: 'r400' }] },
  ],
  ['an island drawn over a townland adjoins it', 'r16', { neighbours: [{ id: 'r15' }] }],
])('%s', async (_, id, expected) => {
  expect(await readArea(db, id)).toMatchObject(expected);
});

test('jurisdiction follows the county, and shared lengths come from the geometry', async () => {
  expect(
    await db.getAllAsync("SELECT id FROM Area WHERE jurisdiction = 'NI' ORDER BY id", []),
  ).toEqual([{ id: 'r19' }, { id: 'r20' }, { id: 'r301' }]);
  const lengths = await db.getAllAsync(
    "SELECT sharedBoundaryM FROM Neighbour JOIN Area ON key = areaKey WHERE id = 'r10' ORDER BY 1",
    [],
  );
  expect(lengths.map(({ sharedBoundaryM }) => Math.round(sharedBoundaryM / 10) * 10)).toEqual([
    400, 400, 500, 500,
  ]);
});

test('holes, detached parts and overlaid islands survive', async () => {
  const answers = await ask(FOLDERS.district, [at(-50, 400), at(1505, 5), at(0, -400), at(750, 0)]);
  expect(answers.map(({ townland }) => townland)).toEqual(['w14', 'r17', 'r16', null]);
});

test.each([FOLDERS.district, FOLDERS.sample])(
  "each townland's inside point is in it: %s",
  async (folder) => {
    const data = openDataFolder(folder);
    for (const { id } of await data.getAllAsync(
      "SELECT id FROM Area WHERE level = 'townland'",
      [],
    )) {
      const { lat, lon } = (await readArea(data, id)).inside;
      expect((await createTownlands(data).loadAround(lat, lon)).locate(lat, lon).id).toBe(id);
    }
  },
);

test('a preset is written only for a town in its own county', async () => {
  expect(await readPresets(db)).toMatchObject([{ labelEn: 'Portlaoise', countyEn: 'Laois' }]);
});

test('a town whose centre is in no townland moves into the nearest of its county', async () => {
  writeLevelZips(scratch('in'), {
    ...districtLevels(),
    townland: [townlandRow(-1, 'Suburb', [[box(900, 0, 1200, 300)]])],
  });
  await build();
  expect(
    await ask(scratch('out'), await readPresets(openDataFolder(scratch('out')))),
  ).toMatchObject([{ townland: 'r1' }]);
});

test('rows of one id join, an id used at two levels is kept at both, and a tiny rock survives', async () => {
  const townland = [
    townlandRow(-100, 'Twin', [[box(0, 0, 100, 100)]]),
    townlandRow(-100, 'Twin', [[box(200, 0, 300, 100)]]),
    townlandRow(-2, 'Rock', [[box(500, 0, 500.2, 0.2)]]),
  ];
  writeLevelZips(scratch('in'), { ...districtLevels(), townland });
  await build();
  expect(
    await ask(scratch('out'), [at(50, 50), at(250, 50), { area: 'r100' }, { area: 'r2' }]),
  ).toMatchObject([
    { townland: 'r100' },
    { townland: 'r100' },
    { nameEn: 'Twin', hierarchy: ['r100-civil_parish', 'r200', 'r300', 'r400'] },
    { nameEn: 'Rock' },
  ]);
});

test('the sample is an island at sea with an enclave, a detached part and a name with no Irish', async () => {
  const all = await openDataFolder(FOLDERS.sample).getAllAsync(
    "SELECT * FROM Area WHERE level = 'townland'",
    [],
  );
  const outlines = all.map(({ geometry }) => decodeOutline(geometry));
  expect(all).toHaveLength(100);
  expect(Math.max(...all.map(({ maxX }) => maxX))).toBeLessThan(-10.6e5);
  expect(outlines.filter((parts) => parts.length > 1)).toHaveLength(1);
  expect(outlines.filter(([rings]) => rings.length > 1)).toHaveLength(1);
  expect(all.filter(({ nameGa }) => !nameGa)).toHaveLength(1);
});

describe('a bad source names the file and the cause, and leaves the last good data', () => {
  const file = () => scratch('in', 'townlands.zip');
  const cutInside = (name) => () => {
    const zip = new AdmZip(file());
    zip.updateFile(name, zip.readFile(name).subarray(0, -40));
    zip.writeZip(file());
  };
  const replaceRows = (rows) => () => zipShapefile(rows).writeZip(file());

  test.each([
    ['missing', () => rmSync(file())],
    ['truncated or damaged', () => writeFileSync(file(), readFileSync(file()).subarray(0, 300))],
    ['truncated or damaged', () => writeFileSync(file(), readFileSync(file()).fill(7, 120, 124))],
    ['a web page', () => writeFileSync(file(), '<!DOCTYPE html><title>502</title>')],
    ['.shp is truncated', cutInside('areas.shp')],
    ['.dbf is truncated', cutInside('areas.dbf')],
    ['wrong file', replaceRows(districtLevels().barony)],
    [
      'not in Ireland',
      replaceRows([
        townlandRow(-1, 'Metric', [
          [
            [
              [6e6, 7e5],
              [6e6, 8e5],
              [7e6, 7e5],
              [6e6, 7e5],
            ],
          ],
        ]),
      ]),
    ],
  ])('%s', async (cause, spoil) => {
    writeLevelZips(scratch('in'), districtLevels());
    mkdirSync(scratch('out'));
    writeFileSync(scratch('out', 'townlands.db'), 'last good');
    spoil();
    const { code, stderr } = await build();
    expect([code, stderr]).toEqual([
      1,
      expect.stringMatching(new RegExp(`^Error: .*townlands.zip: .*${cause}.*\n$`)),
    ]);
    expect(readFileSync(scratch('out', 'townlands.db'), 'utf8')).toBe('last good');
    expect(readdirSync(scratch())).toEqual(['in', 'out']);
  });
});

test("an output folder that holds someone's files is refused", async () => {
  mkdirSync(scratch('out'));
  writeFileSync(scratch('out', 'thesis.txt'), '');
  expect(await build()).toMatchObject({ code: 1, stderr: expect.stringContaining('thesis.txt') });
  expect(readdirSync(scratch('out'))).toEqual(['thesis.txt']);
});
