import { gzipSync } from 'node:zlib';

import GeoJSONVT from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import type { ByLevel, PlacedArea } from '@/services/dataBuild/shape/area';
import { toMapText } from '@/services/dataBuild/write/map/glyphs';
import { writeTables } from '@/services/dataBuild/write/writeTables';
import { type Level, LEVELS } from '@/utils/data/townland';
import { groupBy } from '@/utils/general/groups';
import { type Box, toGeoJson, toLatLon } from '@/utils/geometry/outline';
import { toMercator } from '@/utils/map/camera';
import { FIRST_ZOOM, labelLayerOf, LAST_TILE_ZOOM, levelAt, ZOOM_RANGE } from '@/utils/map/levels';

const MBTILES = `
CREATE TABLE metadata (name TEXT, value TEXT);
CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`;

/** From this zoom on, the island is cut a tile at a time, so that it is never all decoded at once. */
const BLOCK_ZOOM = 9;
/** A tile also draws what lies this share of its width beyond it, which is geojson-vt's default. */
const BUFFER = 64 / 4096;

type Tile = [zoom: number, x: number, y: number];

export function writeTiles(file: string, levels: ByLevel<PlacedArea>, extent: Box): void {
  const corners = [toLatLon([extent.minX, extent.minY]), toLatLon([extent.maxX, extent.maxY])];
  const metadata = {
    name: 'Townlands',
    format: 'pbf',
    minzoom: ZOOM_RANGE.least,
    maxzoom: LAST_TILE_ZOOM,
    bounds: corners.flatMap(({ lat, lon }) => [lon, lat]),
    json: JSON.stringify({
      vector_layers: LEVELS.flatMap((level) => [
        { id: level, fields: {} },
        { id: labelLayerOf(level), fields: { en: 'String', ga: 'String' } },
      ]),
    }),
  };
  writeTables(file, MBTILES, {
    metadata: Object.entries(metadata).map(([name, value]) => ({ name, value: String(value) })),
    tiles: (function* () {
      yield* cutBlocks(levels, ZOOM_RANGE.least, BLOCK_ZOOM - 1);
      yield* cutBlocks(levels, BLOCK_ZOOM, LAST_TILE_ZOOM);
    })(),
  });
}

function* cutBlocks(
  levels: ByLevel<PlacedArea>,
  blockZoom: number,
  lastZoom: number,
): Generator<object> {
  const placings = LEVELS.flatMap((level) =>
    FIRST_ZOOM[level] <= lastZoom ? levels[level] : [],
  ).flatMap((area) => [...tilesOver(area, blockZoom)].map((tile) => ({ tile, area })));
  for (const block of groupBy(placings, ({ tile }) => String(tile)).values()) {
    const [{ tile }] = block;
    const areas = block.map(({ area }) => area);
    const cutters = LEVELS.map((level) =>
      cutterOf(
        level,
        areas.filter((area) => area.level === level),
      ),
    );
    for (const [zoom, x, y] of tilesWithin(tile, lastZoom)) {
      const layers = cutters.flatMap((cut) => cut([zoom, x, y]));
      if (layers.length === 0) continue;
      const data = gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2 }));
      // MBTiles counts rows from the south.
      yield { zoom_level: zoom, tile_column: x, tile_row: 2 ** zoom - 1 - y, tile_data: data };
    }
  }
}

/** Gives a tile's outline and label layers for one level, each with its name. */
function cutterOf(level: Level, areas: PlacedArea[]): (tile: Tile) => [string, object][] {
  const index = (toFeature: (area: PlacedArea) => GeoJSON.Feature): GeoJSONVT =>
    new GeoJSONVT(
      { type: 'FeatureCollection', features: areas.map(toFeature) },
      { maxZoom: LAST_TILE_ZOOM, indexMaxZoom: 0 },
    );
  const outlines = index((area) => ({
    type: 'Feature',
    properties: {},
    geometry: toGeoJson(area),
  }));
  const labels = index(labelOf);
  return (tile) => {
    const layers = {
      [level]: tile[0] >= FIRST_ZOOM[level] && outlines.getTile(...tile),
      [labelLayerOf(level)]: levelAt(tile[0]) === level && labels.getTile(...tile),
    };
    return Object.entries(layers).flatMap(([name, layer]) =>
      layer && layer.features.length ? [[name, layer]] : [],
    );
  };
}

function labelOf({ inside, nameEn, nameGa }: PlacedArea): GeoJSON.Feature {
  const { lat, lon } = toLatLon(inside);
  return {
    type: 'Feature',
    properties: {
      en: toMapText(nameEn),
      ...(nameGa && nameGa !== nameEn && { ga: toMapText(nameGa) }),
    },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}

function* tilesOver({ minX, minY, maxX, maxY }: Box, zoom: number): Generator<Tile> {
  const [left, top] = toMercator(toLatLon([minX, maxY])).map((at) => at * 2 ** zoom - BUFFER);
  const [right, bottom] = toMercator(toLatLon([maxX, minY])).map((at) => at * 2 ** zoom + BUFFER);
  for (let x = Math.floor(left); x < right; x++) {
    for (let y = Math.floor(top); y < bottom; y++) yield [zoom, x, y];
  }
}

function* tilesWithin([zoom, x, y]: Tile, lastZoom: number): Generator<Tile> {
  yield [zoom, x, y];
  if (zoom === lastZoom) return;
  for (const i of [0, 1, 2, 3])
    yield* tilesWithin([zoom + 1, 2 * x + (i % 2), 2 * y + (i >> 1)], lastZoom);
}
