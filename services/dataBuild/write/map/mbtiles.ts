import { gzipSync } from 'node:zlib';

import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';

import { rowOf, type Tile, TILE_EXTENT } from '@/services/dataBuild/shape/tileGrid';
import { writeTables } from '@/services/dataBuild/write/writeTables';

const MBTILES = `
CREATE TABLE metadata (name TEXT, value TEXT);
CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`;

/** One tile's features, by the name of their layer. */
export type TileLayers = Record<string, Feature[]>;

interface Metadata {
  name: string;
  minzoom: number;
  maxzoom: number;
  bounds?: number[];
  /** Each layer's fields and their types. */
  layers: Record<string, Record<string, string>>;
}

/** Writes vector tiles as they come, leaving out empty layers and empty tiles. */
export function writeMbtiles(
  file: string,
  { layers, ...facts }: Metadata,
  tiles: Iterable<[Tile, TileLayers]>,
): void {
  const json = JSON.stringify({
    vector_layers: Object.entries(layers).map(([id, fields]) => ({ id, fields })),
  });
  writeTables(file, MBTILES, {
    metadata: Object.entries({ ...facts, format: 'pbf', json }).map(([name, value]) => ({
      name,
      value: String(value),
    })),
    tiles: rowsOf(tiles),
  });
}

function* rowsOf(tiles: Iterable<[Tile, TileLayers]>): Generator<object> {
  for (const [tile, layers] of tiles) {
    const filled = Object.entries(layers)
      .filter(([, features]) => features.length > 0)
      .map(([name, features]) => [name, { features }]);
    if (filled.length === 0) continue;
    const data = fromGeojsonVt(Object.fromEntries(filled), { version: 2, extent: TILE_EXTENT });
    const [zoom, x] = tile;
    yield { zoom_level: zoom, tile_column: x, tile_row: rowOf(tile), tile_data: gzipSync(data) };
  }
}
