import { gunzipSync } from 'node:zlib';

import { VectorTile } from '@mapbox/vector-tile';
import * as Pbf from 'pbf';

import { openNodeDatabase } from '@/services/cli/nodeDatabase';
import { LEVELS } from '@/utils/data/townland';
import { toMercator } from '@/utils/map/camera';
import { toMapText } from '@/utils/map/mapText';

import { at } from '../../../support/district';
import { FOLDERS } from '../../../support/folders';

const db = openNodeDatabase(`${FOLDERS.district}/tiles.mbtiles`, { readonly: true });

async function layersAt(zoom) {
  const [x, y] = toMercator(at(0, 0)).map((share) => Math.floor(share * 2 ** zoom));
  const [{ tile_data: data }] = await db.getAllAsync(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    [zoom, x, 2 ** zoom - 1 - y],
  );
  return new VectorTile(new Pbf.PbfReader(gunzipSync(data))).layers;
}

test.each([
  [7, ['county', 'province']],
  [8, ['barony', 'county', 'province']],
  [10, ['civil_parish', 'barony', 'county', 'province']],
  [12, ['townland', 'civil_parish', 'barony', 'county', 'province']],
])('zoom %d has the outlines of %j', async (zoom, levels) => {
  expect(Object.keys(await layersAt(zoom)).filter((name) => LEVELS.includes(name))).toEqual(levels);
});

test('labels keep their fadas, and stay within the bundled glyphs', async () => {
  const { townland_label: layer } = await layersAt(12);
  const labels = Array.from({ length: layer.length }, (_, i) => ({
    ...layer.feature(i).properties,
  }));
  expect(labels).toContainEqual({ en: 'Ballylar', ga: 'An Baile Láir' });
  expect(toMapText('Kelly’s – Ráṫ')).toBe("Kelly's - Ráth");
});

test('the metadata says what MapLibre needs', async () => {
  const rows = await db.getAllAsync('SELECT name, value FROM metadata', []);
  expect(Object.fromEntries(rows.map(Object.values))).toMatchObject({
    format: 'pbf',
    minzoom: '4',
    maxzoom: '12',
  });
});
