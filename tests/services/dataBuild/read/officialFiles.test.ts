import { truncateSync, writeFileSync } from 'node:fs';

import AdmZip from 'adm-zip';
import fc from 'fast-check';

import { BuildError } from '@/services/dataBuild/BuildError';
import { readOfficialFiles } from '@/services/dataBuild/read/official/officialFiles';
import { readOutlines } from '@/services/dataBuild/read/official/readOutlines';
import { tidyName } from '@/services/dataBuild/read/official/tidyName';
import { zipShapefile } from '@/services/dataBuild/sample/writeShapefile';
import { mapVertices } from '@/utils/geometry/outline';

import { box } from '../../../support/district';
import { scratchFolder } from '../../../support/folders';
import { collectionOf, inGrid, tailteRow, writeRows } from '../../../support/officialFixtures';
import { PRJ } from '../../../support/projectionFiles';

const scratch = scratchFolder();
const OUTLINE = [[box(0, 0, 410, 310)]];
const ROWS = [tailteRow(7, 'BALLYMORE', OUTLINE, { TD_GAEILGE: 'An Baile Mór' })];

const read = async (file) => (await readOfficialFiles([file], () => {})).outlines;
const withFields = (fields) => [{ fields, outline: OUTLINE }];
const moved = (move) => [{ ...ROWS[0], outline: mapVertices(OUTLINE, move) }];
const crs = (name) => ({ crs: { type: 'name', properties: { name } } });

function text(content) {
  writeFileSync(scratch('a.geojson'), content);
  return scratch('a.geojson');
}
const json = (rows, members) => text(JSON.stringify(collectionOf(rows, members)));

function zipWith(rows, files) {
  zipShapefile(rows).writeZip(scratch('a.zip'));
  const zip = new AdmZip(scratch('a.zip'));
  for (const [name, content] of Object.entries(files(zip))) zip.addFile(name, Buffer.from(content));
  zip.writeZip(scratch('a.zip'));
  return scratch('a.zip');
}

const latin1Zip = (others) =>
  zipWith(ROWS, (zip) => ({
    'areas.dbf': Buffer.from(
      zip.readFile('areas.dbf').toString('latin1').replace('Ã³r', 'ór '),
      'latin1',
    ),
    ...others,
  }));

test.each([
  ['plain GeoJSON', () => json(ROWS)],
  [
    'a byte order mark and CRLF',
    () => text(`\uFEFF${JSON.stringify(collectionOf(ROWS), null, 1).replaceAll('\n', '\r\n')}`),
  ],
  ['ITM with a crs', () => json(inGrid(ROWS, 'itm'), crs('urn:ogc:def:crs:EPSG::2157'))],
  ['the Irish Grid with no crs', () => json(inGrid(ROWS, 'irishGrid'))],
  ["GDAL's name for degrees", () => json(ROWS, crs('urn:ogc:def:crs:OGC:1.3:CRS84'))],
  [
    'a GeometryCollection',
    () => {
      const collection = collectionOf(ROWS);
      const line = { type: 'LineString', coordinates: OUTLINE[0][0] };
      const geometries = [line, collection.features[0].geometry];
      collection.features[0].geometry = { type: 'GeometryCollection', geometries };
      return text(JSON.stringify(collection));
    },
  ],
  ['Z values', () => json(moved(([x, y]) => [x, y, 0]))],
  ['a zipped shapefile', () => writeRows(scratch('a.zip'), ROWS)],
  [
    'a shapefile in the Irish Grid',
    () => zipWith(inGrid(ROWS, 'irishGrid'), () => ({ 'areas.prj': PRJ.irishGrid })),
  ],
  ['a shapefile in Windows-1252', () => latin1Zip({ 'areas.cpg': '1252' })],
  [
    "the service's fields",
    () => json(withFields({ TD_ID: 7, ENGLISH: 'BALLYMORE', GAEILGE: 'An Baile Mór' })),
  ],
  [
    'the fields of 2024, in small letters',
    () =>
      json(withFields({ guid: 7, eng_name_value: 'BALLYMORE', gle_name_value: 'An Baile Mór' })),
  ],
  [
    'the fields of 2024, cut short by a shapefile',
    () =>
      writeRows(
        scratch('a.zip'),
        withFields({ GUID: 7, ENG_NAME_VALUE: 'BALLYMORE', GLE_NAME_VALUE: 'An Baile Mór' }),
      ),
  ],
])('reads %s', async (_, write) => {
  expect(await read(write())).toMatchObject([
    {
      id: 't7',
      nameEn: 'Ballymore',
      nameGa: 'An Baile Mór',
      areaHa: expect.closeTo(12.7, 1),
      minX: -730000,
      minY: 5303400,
    },
  ]);
});

test('one space is no Irish name, and a row with no outline is listed', async () => {
  const lines = [];
  const file = json([tailteRow(1, 'GLEBE', OUTLINE), tailteRow(2, 'LOST', null)]);
  const { outlines } = await readOfficialFiles([file], (line) => lines.push(line));
  expect(outlines).toMatchObject([{ id: 't1', nameGa: null }]);
  expect(lines.at(-1)).toMatch(/row 2, Lost, has no outline$/);
});

test.each([
  ['no such file', () => scratch('missing.zip')],
  [
    'neither a shapefile nor whole GeoJSON',
    () => text('{"type":"FeatureCollection","features":[{'),
  ],
  ['not a GeoJSON FeatureCollection', () => text('{"error":{"code":400}}')],
  ['it has no rows', () => json([])],
  ['It has: ED_ID, ED_ENGLISH', () => json(withFields({ ED_ID: 1, ED_ENGLISH: 'AGHA' }))],
  ['longitude first', () => json(moved(([x, y]) => [y, x]))],
  ['-812632, 6989286, which is not in Ireland', () => json(moved(() => [-812632, 6989286]))],
  ['EPSG::4299, not WGS84', () => json(ROWS, crs('urn:ogc:def:crs:EPSG::4299'))],
  [
    'EPSG::27700, not WGS84',
    () => json(inGrid(ROWS, 'irishGrid'), crs('urn:ogc:def:crs:EPSG::27700')),
  ],
  [
    'not in Ireland in the declared system',
    () => json(inGrid(ROWS, 'irishGrid'), crs('EPSG:2157')),
  ],
  ['GCS_TM75, not WGS84', () => zipWith(ROWS, () => ({ 'areas.prj': PRJ.tm75 }))],
  ['not UTF-8', () => latin1Zip({})],
  [
    'more than 500 MB.*zipped shapefile',
    () => {
      truncateSync(text(''), 500e6 + 1);
      return scratch('a.geojson');
    },
  ],
])('refuses with "%s"', async (cause, write) => {
  const file = write();
  await expect(read(file)).rejects.toThrow(new RegExp(`^${file}: .*${cause}`));
});

test('any coordinates are either read or refused with a message', async () => {
  const point = fc.oneof(fc.tuple(fc.double(), fc.double()), fc.jsonValue());
  const coordinates = fc.oneof(fc.jsonValue(), fc.array(fc.array(point, { minLength: 3 })));
  await fc.assert(
    fc.asyncProperty(coordinates, async (value) => {
      const row = { properties: ROWS[0].fields, geometry: { type: 'Polygon', coordinates: value } };
      const outcome = await readOutlines(
        { label: 'file', system: null, features: () => [row] },
        () => {},
      ).catch((error) => error);
      expect(outcome instanceof BuildError || outcome.areas?.length === 1).toBe(true);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test.each([
  ['INCHISLAND OR MOATALUSHA', 'Inchisland or Moatalusha'],
  ["St. MULLIN'S", "St. Mullin's"],
  ["O'BRIEN'S BRIDGE", "O'Brien's Bridge"],
  ["MCCARTHY'S ISLAND (ED CLOGHER)", "McCarthy's Island (ED Clogher)"],
  ['THE HILL OF DOWN', 'The Hill of Down'],
  ['BALLY-ÉAMON', 'Bally-Éamon'],
  ['Ballymacdonnell MacKay', 'Ballymacdonnell MacKay'],
])('%s is written %s', (capitals, tidy) => {
  expect(tidyName(capitals)).toBe(tidy);
});

test('tidying a name changes only its case, and only once', () => {
  const names = fc.string({ unit: fc.constantFrom(..."ACDEIMORÉ '-(.") });
  fc.assert(
    fc.property(names, (name) => {
      expect(tidyName(name).toUpperCase()).toBe(name);
      expect(tidyName(tidyName(name))).toBe(tidyName(name));
    }),
    { seed: 5 },
  );
});
