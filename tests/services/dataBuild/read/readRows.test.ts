import { rmSync } from 'node:fs';

import AdmZip from 'adm-zip';

import { readOfficialFiles } from '@/services/dataBuild/read/official/officialFiles';
import { levelFileIn, readOsmLevel } from '@/services/dataBuild/read/osm/levels';
import { zipShapefile } from '@/services/dataBuild/sample/writeShapefile';
import { toVertex } from '@/utils/geometry/outline';
import { groundAt } from '@/utils/geometry/townlandGrid';

import { at, box, townlandRow } from '../../../support/district';
import { scratchFolder } from '../../../support/folders';
import { inGrid, tailteRow } from '../../../support/officialFixtures';
import { PRJ } from '../../../support/projectionFiles';

const scratch = scratchFolder();
const plot = (i) => [[box(i * 400, 0, i * 400 + 400, 300)]];

/** Writes the rows' zip, with the files that `change` makes of its own. */
function save(rows, change = (files) => files) {
  const own = zipShapefile(rows)
    .getEntries()
    .map((entry) => [entry.name, entry.getData()]);
  const zip = new AdmZip();
  for (const [name, content] of Object.entries(change(Object.fromEntries(own)))) {
    zip.addFile(name, Buffer.from(content));
  }
  zip.writeZip(scratch('townlands.zip'));
}

const beside = (more) => (files) => ({ ...files, ...more });
const renamed = (files, stem) => ({
  [`${stem}.shp`]: files['areas.shp'],
  [`${stem}.dbf`]: files['areas.dbf'],
});
const inLatin1 = (more) => (files) => ({
  ...files,
  'areas.dbf': Buffer.from(files['areas.dbf'].toString('latin1').replace('Ã³r', 'ór '), 'latin1'),
  ...more,
});

describe.each([
  [
    'a base file',
    (id, name, outline, NAME_GA) => townlandRow(-id, name, outline, { NAME_GA }),
    async (log) => (await readOsmLevel(scratch(), 'townland', log)).areas,
  ],
  [
    'an official file',
    (id, name, outline, TD_GAEILGE) => tailteRow(id, name, outline, { TD_GAEILGE }),
    async (log) => (await readOfficialFiles([levelFileIn(scratch(), 'townland')], log)).outlines,
  ],
])('%s', (_, row, readWith) => {
  const ROWS = [row(1, 'Ballymore', plot(0), 'An Baile Mór'), row(2, 'Glebe', plot(1))];
  const read = () => readWith(() => {});
  const outlineless = (count) => Array.from({ length: count }, (_, i) => row(10 + i, 'Lost', []));
  const unzipped = (stem) => () => {
    save(ROWS, (files) => renamed(files, stem));
    new AdmZip(scratch('townlands.zip')).extractAllTo(scratch());
    rmSync(scratch('townlands.zip'));
  };
  const inSmallLetters = ({ fields, outline }) => ({
    fields: Object.fromEntries(Object.entries(fields).map(([k, v]) => [k.toLowerCase(), v])),
    outline,
  });

  test.each([
    [
      'a declared WGS84',
      () => save(ROWS, beside({ 'areas.prj': PRJ.wgs84, 'areas.cpg': 'UTF-8\r\n' })),
    ],
    ['a declared ITM', () => save(inGrid(ROWS, 'itm'), beside({ 'areas.prj': PRJ.itm }))],
    [
      'a declared Irish Grid',
      () => save(inGrid(ROWS, 'irishGrid'), beside({ 'areas.prj': PRJ.irishGrid })),
    ],
    ['Latin-1 with its .cpg', () => save(ROWS, inLatin1({ 'areas.cpg': 'ISO-8859-1' }))],
    ['a row twice', () => save([...ROWS, ROWS[0]])],
    [
      'a part twice in one row',
      () => save([{ ...ROWS[0], outline: [...plot(0), ...plot(0)] }, ROWS[1]]),
    ],
    ['fields in small letters', () => save(ROWS.map(inSmallLetters))],
    ['an unzipped folder', unzipped('townlands/areas')],
    ['a bare .shp', unzipped('townlands')],
    [
      'a zip made on a Mac',
      () => save(ROWS, (files) => ({ '__MACOSX/a/._b.shp': 'x', ...renamed(files, 'a/b') })),
    ],
    [
      "another table's .dbf and .prj",
      () => save(ROWS, (files) => ({ 'a.dbf': 'x', 'a.prj': PRJ.tm75, ...files })),
    ],
    [
      'a deleted row',
      () =>
        save([row(3, 'Gone', plot(2)), ...ROWS], (files) => {
          files['areas.dbf'].write('*', files['areas.dbf'].readUInt16LE(8));
          return files;
        }),
    ],
  ])('with %s gives what the clean one does', async (_, write) => {
    write();
    const areas = await read();
    save(ROWS);
    expect(areas).toEqual(await read());
    expect(areas).toMatchObject([{ nameGa: 'An Baile Mór' }, { nameEn: 'Glebe' }]);
  });

  test.each([
    ['Ballymore, has a name that is not UTF-8.*ENCODING=UTF-8', () => save(ROWS, inLatin1())],
    ['the encoding CP850', () => save(ROWS, inLatin1({ 'areas.cpg': 'CP850' }))],
    [
      'Other, has the id .2, and so has a different area, Glebe',
      () => save([...ROWS, row(2, 'Other', plot(2))]),
    ],
    [
      'areas.shp and sorted.shp',
      () => save(ROWS, (files) => ({ ...renamed(files, 'sorted'), ...files })),
    ],
    ['in GCS_TM75, not WGS84', () => save(ROWS, beside({ 'areas.prj': PRJ.tm75 }))],
    [
      'in British_National_Grid',
      () => save(inGrid(ROWS, 'irishGrid'), beside({ 'areas.prj': PRJ.britishGrid })),
    ],
    ['an unreadable .prj', () => save(ROWS, beside({ 'areas.prj': 'unknown' }))],
    [
      '3 of its 5 rows cannot be used.*row 3, Lost, has no outline',
      () => save([...ROWS, ...outlineless(3)]),
    ],
    ['has no .dbf file', () => save(ROWS, (files) => ({ 'areas.shp': files['areas.shp'] }))],
  ])('is refused with "%s"', async (cause, write) => {
    write();
    await expect(read()).rejects.toThrow(new RegExp(`townlands.zip: .*${cause}`));
  });

  test('has a few bad rows skipped and listed', async () => {
    const lines = [];
    save([...ROWS, ...outlineless(1), row(5, '', plot(3))]);
    expect(await readWith((line) => lines.push(line))).toHaveLength(2);
    expect(lines.join('\n')).toMatch(
      /skipped:\n +row 3, Lost, has no outline\n +row 4 has no id or no name/,
    );
  });
});

test('rows of one townland that overlap do not cancel out', async () => {
  save([townlandRow(-1, 'Glebe', plot(0)), townlandRow(-1, 'Glebe', plot(0.1))]);
  const { areas } = await readOsmLevel(scratch(), 'townland', () => {});
  expect(areas).toMatchObject([{ areaHa: expect.closeTo(13.2, 0) }]);
  expect(groundAt(areas, toVertex(at(200, 100)))?.id).toBe('r1');
});
