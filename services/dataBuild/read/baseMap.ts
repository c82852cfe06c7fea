import { statSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import Sqlite from 'better-sqlite3';
import { PbfReader } from 'pbf';

import { BuildError } from '@/services/dataBuild/BuildError';
import { rowOf, type Tile, TILE_EXTENT, type TilePoint } from '@/services/dataBuild/shape/tileGrid';
import type { Names } from '@/utils/data/townland';
import { messageOf } from '@/utils/general/errors';
import { localDateOf } from '@/utils/general/format';
import { BASE_LAYERS, type BaseLayer } from '@/utils/map/baseLayers';
import { LAST_TILE_ZOOM } from '@/utils/map/levels';

/** Its name in a source folder. */
export const BASE_MAP_FILE = 'basemap.mbtiles';

/** The geometry types of vector tiles. */
export const [POINT, LINE, POLYGON] = [1, 2, 3] as const;

/** Where the OpenMapTiles schema keeps each layer, and in which types of geometry. */
const ORIGINS: Record<BaseLayer, [layer: string, ...types: number[]]> = {
  wood: ['landcover', POLYGON],
  lake: ['water', POLYGON],
  river: ['waterway', LINE],
  road: ['transportation', LINE],
  lake_label: ['water_name', POINT, LINE],
  settlement: ['place', POINT],
  summit: ['mountain_peak', POINT],
};
/** The schema has everything by zoom 14, and many paths and hamlets no sooner. */
const DEEPEST_ZOOMS = [14, 13, LAST_TILE_ZOOM];

export interface BaseFeature {
  layer: BaseLayer;
  class: string;
  type: number;
  names: Names | null;
  heightM: number | null;
  /** Water that dries up, as a turlough does. */
  isSeasonal: boolean;
  /** Points, lines or closed rings. An outer ring runs clockwise on screen, and its holes follow. */
  parts: TilePoint[][];
}

export interface BaseMap {
  date: string;
  deepestZoom: number;
  /** What one tile holds of the given layers. Nothing is kept, so a file of any size will do. */
  read(tile: Tile, layers: BaseLayer[]): BaseFeature[];
}

/** Opens an MBTiles file in the OpenMapTiles schema, or its `contents` where they are given. */
export function openBaseMap(file: string, contents?: Buffer): BaseMap {
  const date = localDateOf(statSync(file).mtime);
  const explained = <T>(fault: string, step: () => T): T => {
    try {
      return step();
    } catch (cause) {
      throw new BuildError(`${file} ${fault} (${messageOf(cause)}). See docs/base-map.md.`, {
        cause,
      });
    }
  };
  return explained('is not an OpenMapTiles base map', () => {
    const db = new Sqlite(contents ?? file, { readonly: true });
    const deepestZoom = checkedDeepestZoom(db);
    const select = db
      .prepare<number[], Buffer>(
        'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      )
      .pluck();
    return {
      date,
      deepestZoom,
      read: (tile, layers) =>
        explained(`is damaged at tile ${tile.join('/')}`, () => {
          const data = select.get(tile[0], tile[1], rowOf(tile));
          if (!data) return [];
          const decoded = new VectorTile(new PbfReader(gunzipSync(data)));
          return layers.flatMap((layer) => [...featuresOf(decoded, layer)]);
        }),
    };
  });
}

function checkedDeepestZoom(db: Sqlite.Database): number {
  const json = db
    .prepare<[], string>("SELECT value FROM metadata WHERE name = 'json'")
    .pluck()
    .get();
  const layers: { id: string }[] = JSON.parse(json ?? '{}').vector_layers ?? [];
  const [roads] = ORIGINS.road;
  if (!layers.some(({ id }) => id === roads)) throw new Error(`it lists no ${roads} layer`);
  const anyTile = db.prepare('SELECT 1 FROM tiles WHERE zoom_level = ? LIMIT 1');
  const zoom = DEEPEST_ZOOMS.find((each) => anyTile.get(each));
  if (!zoom) throw new Error(`it stops short of zoom ${LAST_TILE_ZOOM}`);
  return zoom;
}

function* featuresOf({ layers }: VectorTile, layer: BaseLayer): Generator<BaseFeature> {
  const [origin, ...types] = ORIGINS[layer];
  for (let i = 0; i < (layers[origin]?.length ?? 0); i++) {
    const feature = layers[origin].feature(i);
    const { type, extent, properties } = feature;
    const kind = String(properties.class);
    if (!types.includes(type) || !Object.hasOwn(BASE_LAYERS[layer], kind)) continue;
    const scale = TILE_EXTENT / extent;
    yield {
      layer,
      class: kind,
      type,
      names: namesOf(feature),
      heightM: typeof properties.ele === 'number' ? Math.round(properties.ele) : null,
      isSeasonal: Boolean(properties.intermittent),
      parts: feature.loadGeometry().map((part) => part.map(({ x, y }) => [x * scale, y * scale])),
    };
  }
}

/** As with townlands, `name` is Irish in the Gaeltacht, where `name:en` has the English. */
function namesOf({ properties }: VectorTileFeature): Names | null {
  const first = (...fields: string[]): string | undefined =>
    fields
      .map((field) =>
        String(properties[field] ?? '')
          .trim()
          .normalize(),
      )
      .find(Boolean);
  const nameEn = first('name:en', 'name_en', 'name:latin', 'name', 'name:ga');
  return nameEn ? { nameEn, nameGa: first('name:ga') ?? null } : null;
}
