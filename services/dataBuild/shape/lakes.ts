import type { BaseMap } from '@/services/dataBuild/read/baseMap';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { tilesOnLand } from '@/services/dataBuild/shape/land';
import {
  isOnTile,
  polygonsOf,
  thin,
  type Tile,
  type TilePoint,
  vertexAt,
} from '@/services/dataBuild/shape/tileGrid';
import { areaHaOf, mapVertices, type Shape, toShape } from '@/utils/geometry/outline';
import { LAST_TILE_ZOOM } from '@/utils/map/levels';

const SMALLEST_HA = 1;
/** About 15 m. A tile's buffer is six times that, so the pieces of a cut lake still overlap. */
const TOLERANCE = 10;

/** The lakes, reservoirs and wide rivers, in a piece for each tile that they lie on. */
export function findLakes(baseMap: BaseMap | null, townlands: ShapedArea[]): Shape[] {
  if (!baseMap) return [];
  return tilesOnLand(townlands, LAST_TILE_ZOOM).flatMap((tile) =>
    baseMap
      .read(tile, ['lake'])
      .filter(({ isSeasonal }) => !isSeasonal)
      .flatMap(({ parts }) => polygonsOf(parts))
      .flatMap((rings) => lakeOf(tile, rings)),
  );
}

function lakeOf(tile: Tile, rings: TilePoint[][]): Shape[] {
  const [shore, ...islands] = rings.map((ring) => thin(ring, TOLERANCE));
  if (shore.length < 4) return [];
  const outline = mapVertices([[shore, ...islands.filter(({ length }) => length >= 4)]], (point) =>
    vertexAt(tile, point),
  );
  // A small piece that runs off its tile may be the corner of a large lake.
  const isCut = shore.some(isOnTile) && !shore.every(isOnTile);
  return isCut || areaHaOf(outline) >= SMALLEST_HA ? [toShape(outline)] : [];
}
