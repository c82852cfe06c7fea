import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { PbfReader } from 'pbf';

import { buildData } from '@/services/dataBuild/buildData';
import { writeGround } from '@/services/dataBuild/sample/writeGround';
import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';
import { cellsOf } from '@/utils/geometry/areaCells';
import { boxOf, scaleAt, toVertex } from '@/utils/geometry/outline';
import { groundAt } from '@/utils/geometry/townlandGrid';

import { at, box, districtLevels } from '../../../support/district';
import { districtGround, feature, positionOf } from '../../../support/districtGround';
import { FOLDERS, scratchFolder } from '../../../support/folders';

const scratch = scratchFolder();
const point = (place, properties) => feature('Point', positionOf(place), properties);
const line = (places, properties) => feature('LineString', places.map(positionOf), properties);
const area = (rings, properties) => feature('Polygon', rings, properties);

/** Writes the layers as a base map, lets `change` at its database, and builds with it. */
function buildWith(layers, change = () => {}) {
  writeLevelZips(scratch('in'), districtLevels());
  writeGround(scratch('in'), { ...districtGround(), layers: { transportation: [], ...layers } });
  const db = new Sqlite(scratch('in', 'basemap.mbtiles'));
  change(db);
  db.close();
  return buildData({ sources: scratch('in'), out: scratch('out'), log: () => {} });
}

const rowsOf = (sql, folder = scratch('out'), file = 'townlands.db') =>
  new Sqlite(`${folder}/${file}`, { readonly: true }).prepare(sql).all();

/** A layer's features in every built tile of a zoom, as GeoJSON. */
function drawn(layer, zoom = 12, folder = scratch('out')) {
  return rowsOf(`SELECT * FROM tiles WHERE zoom_level = ${zoom}`, folder, 'tiles.mbtiles').flatMap(
    ({ tile_column: x, tile_row: row, tile_data: data }) => {
      const found = new VectorTile(new PbfReader(gunzipSync(data))).layers[layer];
      return Array.from({ length: found?.length ?? 0 }, (_, i) =>
        found.feature(i).toGeoJSON(x, 2 ** zoom - 1 - row, zoom),
      );
    },
  );
}
const classesOf = (...which) => [...new Set(drawn(...which).map((each) => each.properties.class))];

function metresBetween(a, b) {
  const { xM, yM } = scaleAt(53.034);
  return Math.hypot((a[0] - b[0]) * xM, (a[1] - b[1]) * yM);
}
const vertexOf = ([lon, lat]) => toVertex({ lat, lon });

test('a landmark has its names, place, height and townland, once', async () => {
  await buildWith({
    place: [
      point([-550, 50], { class: 'village', name: 'An Daingean', 'name:en': 'Dingle' }),
      point([750, 0], { class: 'hamlet', 'name:latin': 'Crannog' }),
      point([0, 0], { class: 'country', name: 'Ireland' }),
    ],
    mountain_peak: [
      point([0, 7000], { class: 'peak', name: 'Slieveard', 'name:ga': 'An Sliabh Ard', ele: 507 }),
      point([0, 8000], { class: 'peak', name: 'Unmeasured' }),
      point([0, 6000], { class: 'peak', ele: 300 }),
      point([0, 6500], { class: 'saddle', name: 'The Gap' }),
    ],
  });
  const landmarks = rowsOf(`SELECT l.*, t.id FROM Landmark l
    LEFT JOIN Area t ON t.key = townlandKey ORDER BY l.nameEn`);
  expect(landmarks).toMatchObject([
    { kind: 'settlement', class: 'hamlet', nameEn: 'Crannog', heightM: 100, id: null },
    { kind: 'settlement', nameEn: 'Dingle', nameGa: null, id: 'r11' },
    { kind: 'summit', nameGa: 'An Sliabh Ard', heightM: 507, id: 'r18' },
    { nameEn: 'Unmeasured', heightM: expect.closeTo(300, -1.4) },
  ]);
  expect(metresBetween([landmarks[1].x, landmarks[1].y], toVertex(at(-550, 50)))).toBeLessThan(1.5);
  expect(drawn('summit').map(({ properties }) => ({ ...properties }))).toContainEqual({
    class: 'peak',
    en: 'Slieveard',
    ga: 'An Sliabh Ard',
    heightM: 507,
  });
});

test('a summit whose height is 0 or in feet takes the terrain’s, on the map too', async () => {
  const peak = (ele) => point([0, 7000 + ele / 100], { class: 'peak', name: 'Slieveard', ele });
  await buildWith({ mountain_peak: [peak(0), peak(1640)] });
  const heights = [
    ...rowsOf('SELECT * FROM Landmark'),
    ...drawn('summit').map((f) => f.properties),
  ];
  expect(heights.map(({ heightM }) => Math.round(heightM / 50) * 50)).toEqual([500, 500, 500, 500]);
});

test('a lake over many tiles has no gap and keeps its island; pools and turloughs are left out', async () => {
  await buildWith({
    water: [
      area([box(-4500, 1000, 4500, 14000), box(-200, 3000, 200, 3400)], { class: 'lake' }),
      area([box(0, 0, 50, 50)], { class: 'lake' }),
      area([box(-700, -150, -400, 150)], { class: 'lake', intermittent: 1 }),
      area([box(250, -150, 650, 150)], { class: 'ocean' }),
    ],
  });
  const lakes = rowsOf('SELECT *, key AS id, 1 AS areaHa FROM Lake JOIN LakeCell ON lakeKey = key');
  const isWet = (...place) => {
    const vertex = toVertex(at(...place));
    const [cell] = cellsOf(boxOf([vertex]));
    return Boolean(
      groundAt(
        lakes.filter((lake) => lake.cell === cell),
        vertex,
      ),
    );
  };
  expect(new Set(lakes.map(({ key }) => key)).size).toBeGreaterThan(3);
  // Steps of 5 m each way cross every seam.
  for (let step = 0; step < 1780; step++) {
    expect([isWet(-4450 + 5 * step, 5000), isWet(1000, 1050 + 7 * step)]).toEqual([true, true]);
  }
  expect([isWet(0, 3200), isWet(25, 25), isWet(-550, 0), isWet(450, 0)]).not.toContain(true);
});

test('paths that only zoom 14 has are drawn at zoom 12, in place and once', async () => {
  const corners = fc.sample(fc.integer({ min: -300, max: 300 }), { seed: 1, numRuns: 20 });
  const places = corners.map((east, i) => [east + (i % 2) * 700 - 900, 100 * i]);
  await buildWith({ transportation: [line(places, { class: 'path' })] }, (db) =>
    db.exec('DELETE FROM tiles WHERE zoom_level < 14'),
  );
  const lines = drawn('road').flatMap(({ geometry: { type, coordinates } }) =>
    (type === 'LineString' ? [coordinates] : coordinates).map((each) => each.map(vertexOf)),
  );
  const original = places.map(positionOf).map(vertexOf);
  for (const corner of original) {
    expect(Math.min(...lines.flat().map((each) => metresBetween(each, corner)))).toBeLessThan(2);
  }
  const lengthM = (path) => path.slice(1).reduce((sum, v, i) => sum + metresBetween(v, path[i]), 0);
  const drawnM = lines.reduce((sum, each) => sum + lengthM(each), 0);
  // The one seam between tiles of zoom 12 keeps its buffers.
  expect(drawnM / lengthM(original)).toBeGreaterThan(0.995);
  expect(drawnM / lengthM(original)).toBeLessThan(1.02);
});

test('only the chosen classes are kept, each from its own zoom', async () => {
  const kinds = ['motorway', 'tertiary', 'track', 'ferry', 'rail', 'constructor'];
  const across = [
    [-500, 0],
    [500, 0],
  ];
  await buildWith({
    transportation: [
      ...kinds.map((kind) => line(across, { class: kind })),
      area([box(0, 0, 300, 300)], { class: 'path' }),
    ],
    landcover: ['wood', 'farmland'].map((kind) => area([box(0, 0, 900, 900)], { class: kind })),
    building: [area([box(0, 0, 300, 300)], {})],
  });
  expect([8, 11, 12].map((zoom) => classesOf('road', zoom))).toEqual([
    ['motorway'],
    ['motorway', 'tertiary'],
    ['motorway', 'tertiary', 'track'],
  ]);
  expect([classesOf('wood'), drawn('building')]).toEqual([['wood'], []]);
});

test('every letter of the map’s names has a glyph in both fonts', async () => {
  const names = { name: 'Kelly’s “Ráṫ” – Łuka', 'name:ga': 'ÁÉÍÓÚ áéíóú'.normalize('NFD') };
  await buildWith({
    place: [point([0, 0], { class: 'village', ...names })],
    waterway: [
      line(
        [
          [0, 0],
          [0, 300],
        ],
        { class: 'river', ...names },
      ),
    ],
    water_name: [
      line(
        [
          [0, 0],
          [0, 100],
          [50, 200],
        ],
        { class: 'lake', ...names },
      ),
    ],
  });
  const labels = ['settlement', 'river', 'lake_label'].map((layer) => drawn(layer)[0].properties);
  for (const label of labels) expect(label.ga).toBe('ÁÉÍÓÚ áéíóú');
  const letters = [...labels.map(({ en, ga }) => en + ga).join('')].map((c) => c.codePointAt(0));
  // In a glyph file, stacks are field 1, their glyphs field 3, and a glyph's code field 1.
  const field = (wanted, read) => (tag, codes, pbf) => void (tag === wanted && read(codes, pbf));
  const inside = (inner) => (codes, pbf) => pbf.readMessage(inner, codes);
  const code = field(1, (codes, pbf) => codes.push(pbf.readVarint()));
  for (const font of ['bold.pbf', 'irish.pbf']) {
    const glyphs = new PbfReader(readFileSync(scratch('out', font)));
    const codes = glyphs.readFields(field(1, inside(field(3, inside(code)))), []);
    expect(codes).toEqual(expect.arrayContaining(letters));
  }
});

test('a named file, with Planetiler’s view over shared tiles, replaces the folder’s', async () => {
  await buildWith({ place: [point([0, 0], { class: 'town', name: 'Elsewhere' })] }, (db) =>
    db.exec(`ALTER TABLE tiles RENAME TO tiles_data;
      CREATE VIEW tiles AS SELECT * FROM tiles_data`),
  );
  const baseMap = scratch('in', 'basemap.mbtiles');
  const options = { sources: FOLDERS.districtSources, out: scratch('out'), log: () => {} };
  const manifest = await buildData({ ...options, baseMap });
  expect(rowsOf('SELECT nameEn FROM Landmark')).toEqual([{ nameEn: 'Elsewhere' }]);
  expect(manifest).toMatchObject({ hasBaseMap: true, baseMapFile: baseMap });
  expect(manifest.sources[1].credit).toBe('© OpenMapTiles © OpenStreetMap contributors');

  writeFileSync(scratch('map.pmtiles'), 'PMTiles'.repeat(100));
  await expect(buildData({ ...options, baseMap: scratch('map.pmtiles') })).rejects.toThrow(
    /map.pmtiles is not an OpenMapTiles base map/,
  );
  await expect(buildData({ ...options, baseMap: scratch('none') })).rejects.toThrow(/no such file/);
  await expect(buildData({ ...options, sources: 'sample', baseMap })).rejects.toThrow('invented');
});

test.each([
  ['it lists no transportation layer', "DELETE FROM metadata WHERE name = 'json'"],
  ['it stops short of zoom 12', 'DELETE FROM tiles WHERE zoom_level > 11'],
  ['is damaged at tile 14/', 'UPDATE tiles SET tile_data = substr(tile_data, 1, 20)'],
  ['holds nothing on these townlands', 'UPDATE tiles SET tile_column = tile_column + 99'],
])('a bad base map is refused: %s', async (message, damage) => {
  await expect(buildWith(districtGround().layers, (db) => db.exec(damage))).rejects.toThrow(
    message,
  );
});

test('the sample has hills, a lake, a river, a wood, roads, villages and summits', () => {
  const [counts] = rowsOf(
    `SELECT (SELECT count(*) FROM Terrain) AS pieces, (SELECT count(*) FROM Lake) AS lakes`,
    FOLDERS.sample,
  );
  expect(Math.min(counts.pieces, counts.lakes)).toBeGreaterThan(0);
  const landmarks = rowsOf('SELECT * FROM Landmark WHERE townlandKey > 0', FOLDERS.sample);
  expect(landmarks.filter(({ kind }) => kind === 'settlement')).toHaveLength(2);
  expect(landmarks.filter(({ kind, heightM }) => kind === 'summit' && heightM > 350)).toHaveLength(
    4,
  );
  for (const layer of ['river', 'wood', 'road']) {
    expect(drawn(layer, 12, FOLDERS.sample)).not.toEqual([]);
  }
});
