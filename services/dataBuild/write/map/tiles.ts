import type { Log } from '@/services/dataBuild/report';
import type { PlacedArea } from '@/services/dataBuild/shape/area';
import { extentOf } from '@/services/dataBuild/shape/land';
import { type Tile, tilesOver, tilesWithin } from '@/services/dataBuild/shape/tileGrid';
import type { Contents } from '@/services/dataBuild/write/contents';
import { baseCutterOf } from '@/services/dataBuild/write/map/baseLayers';
import { type TileLayers, writeMbtiles } from '@/services/dataBuild/write/map/mbtiles';
import { pointAt, slicerOf } from '@/services/dataBuild/write/map/slicer';
import { type Level, LEVELS } from '@/utils/data/townland';
import { groupBy } from '@/utils/general/groups';
import { toGeoJson, toLatLon } from '@/utils/geometry/outline';
import { BASE_LAYERS } from '@/utils/map/baseLayers';
import { FIRST_ZOOM, labelLayerOf, LAST_TILE_ZOOM, levelAt, ZOOM_RANGE } from '@/utils/map/levels';
import { labelsOf } from '@/utils/map/mapText';

/** From this zoom on, the island is cut a tile at a time, so that it is never all decoded at once. */
const BLOCK_ZOOM = 9;
const BLOCKS_PER_REPORT = 10;
const NAME_FIELDS = { en: 'String', ga: 'String' };

/** Writes the boundaries and, on the tiles that have any, the base map. */
export function writeTiles(file: string, { areas, baseMap, landmarks }: Contents, log: Log): void {
  const { minX, minY, maxX, maxY } = extentOf(areas);
  const corners = [toLatLon([minX, minY]), toLatLon([maxX, maxY])];
  const layers = Object.fromEntries([
    ...LEVELS.map((level) => [level, {}]),
    ...LEVELS.map((level) => [labelLayerOf(level), NAME_FIELDS]),
    ...Object.keys(baseMap ? BASE_LAYERS : {}).map((id) => [
      id,
      { class: 'String', heightM: 'Number', ...NAME_FIELDS },
    ]),
  ]);
  const blocks = [
    ...blocksOf(areas, ZOOM_RANGE.least, BLOCK_ZOOM - 1),
    ...blocksOf(areas, BLOCK_ZOOM, LAST_TILE_ZOOM),
  ];
  const cutBase = baseMap && baseCutterOf(baseMap, landmarks);
  function* tiles(): Generator<[Tile, TileLayers]> {
    for (const [i, block] of blocks.entries()) {
      if (i % BLOCKS_PER_REPORT === 0) {
        log(`Cutting map tiles: ${Math.round((100 * i) / blocks.length)}%`);
      }
      const cutters = LEVELS.map((level) => cutterOf(level, block.areas));
      for (const tile of tilesWithin(block.tile, block.lastZoom)) {
        const boundaries: TileLayers = Object.assign({}, ...cutters.map((cut) => cut(tile)));
        if (Object.values(boundaries).every(({ length }) => length === 0)) continue;
        yield [tile, { ...boundaries, ...cutBase?.(tile) }];
      }
    }
  }
  const metadata = {
    name: 'Townlands',
    minzoom: ZOOM_RANGE.least,
    maxzoom: LAST_TILE_ZOOM,
    bounds: corners.flatMap(({ lat, lon }) => [lon, lat]),
    layers,
  };
  writeMbtiles(file, metadata, tiles());
}

/** A tile, with the areas that show on it or on those inside it, down to `lastZoom`. */
interface Block {
  tile: Tile;
  lastZoom: number;
  areas: PlacedArea[];
}

function blocksOf(areas: PlacedArea[], zoom: number, lastZoom: number): Block[] {
  const placings = areas
    .filter(({ level }) => FIRST_ZOOM[level] <= lastZoom)
    .flatMap((area) => [...tilesOver(area, zoom)].map((tile) => ({ tile, area })));
  return [...groupBy(placings, ({ tile }) => String(tile)).values()].map((block) => ({
    tile: block[0].tile,
    lastZoom,
    areas: block.map(({ area }) => area),
  }));
}

/** Gives a tile's outline and label layers for one level. */
function cutterOf(level: Level, areas: PlacedArea[]): (tile: Tile) => TileLayers {
  const own = areas.filter((area) => area.level === level);
  const outlines = slicerOf(
    own.map((area) => ({ type: 'Feature', properties: {}, geometry: toGeoJson(area) })),
    LAST_TILE_ZOOM,
  );
  const labels = slicerOf(
    own.map((area) => pointAt(area.inside, labelsOf(area))),
    LAST_TILE_ZOOM,
  );
  return (tile) => ({
    [level]: tile[0] >= FIRST_ZOOM[level] ? outlines(tile) : [],
    [labelLayerOf(level)]: levelAt(tile[0]) === level ? labels(tile) : [],
  });
}
