import { gzipSync } from 'node:zlib';

import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Sqlite from 'better-sqlite3';

import { rowOf, tilesOver } from '@/services/dataBuild/shape/tileGrid';
import { readManifest } from '@/services/dataBuild/write/output';

import { command } from '../../../support/commands';
import { districtGround } from '../../../support/districtGround';
import { FOLDERS, scratchFolder } from '../../../support/folders';

const scratch = scratchFolder();

const UNUSED_LAYERS = `aerodrome_label aeroway boundary building housenumber landcover landuse
  mountain_peak park place poi transportation_name water water_name waterway`.split(/\s+/);

/** A tile as busy as a city's, with every layer of the schema. */
function busyTile() {
  const many = (count, make) => ({ features: Array.from({ length: count }, (_, i) => make(i)) });
  const house = (i) => ({
    type: 3,
    tags: { class: 'house', name: `Number ${i}` },
    geometry: [
      [
        [i, 0],
        [i + 9, 0],
        [i + 9, 9],
        [i, 0],
      ],
    ],
  });
  const street = (i) => ({
    type: 2,
    tags: { class: 'minor', name: `Street ${i}` },
    geometry: [Array.from({ length: 64 }, (_, j) => [64 * j, 10 * i + (j % 2)])],
  });
  const layers = Object.fromEntries(UNUSED_LAYERS.map((name) => [name, many(100, house)]));
  return fromGeojsonVt({ ...layers, transportation: many(400, street) }, { version: 2 });
}

test('a full file in Planetiler’s layout builds in less memory than its roads would fill', async () => {
  const db = new Sqlite(scratch('full.mbtiles'));
  db.exec(`CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE tiles_shallow (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER,
      tile_data_id INTEGER, PRIMARY KEY (zoom_level, tile_column, tile_row)) WITHOUT ROWID;
    CREATE TABLE tiles_data (tile_data_id INTEGER PRIMARY KEY, tile_data BLOB);
    CREATE VIEW tiles AS SELECT zoom_level, tile_column, tile_row, tile_data
      FROM tiles_shallow JOIN tiles_data USING (tile_data_id)`);
  const layers = [...UNUSED_LAYERS, 'transportation'].map((id) => ({ id }));
  db.prepare("INSERT INTO metadata VALUES ('json', ?)").run(
    JSON.stringify({ vector_layers: layers }),
  );
  db.prepare('INSERT INTO tiles_data VALUES (1, ?)').run(gzipSync(busyTile()));
  const insert = db.prepare('INSERT INTO tiles_shallow VALUES (?, ?, ?, 1)');
  db.transaction(() => {
    for (let zoom = 0; zoom <= 14; zoom++) {
      for (const tile of tilesOver(districtGround().box, zoom))
        insert.run(zoom, tile[1], rowOf(tile));
    }
  })();
  db.close();

  // The tiles under the district hold five million vertices, which are 300 MB as arrays.
  const { code, stderr } = await command(
    'data',
    [
      '--sources',
      FOLDERS.districtSources,
      '--base-map',
      scratch('full.mbtiles'),
      '--out',
      scratch('out'),
    ],
    { env: { NODE_OPTIONS: '--max-old-space-size=160' } },
  );
  expect([code, stderr]).toEqual([0, '']);
  expect(readManifest(scratch('out')).baseMapFile).toBe(scratch('full.mbtiles'));
});
