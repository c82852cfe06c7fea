import simplify from 'simplify-js';

import { toDegrees } from '@/utils/general/numbers';
import { type Box, signedArea, toLatLon, toVertex, type Vertex } from '@/utils/geometry/outline';
import { toMercator } from '@/utils/map/camera';

/** A web Mercator tile, with y counted from the north. */
export type Tile = [zoom: number, x: number, y: number];
/** A place on a tile, from 0 to TILE_EXTENT rightward and downward. */
export type TilePoint = [x: number, y: number];

export const TILE_EXTENT = 4096;
/** A tile also draws what lies this share of its width beyond it, which is geojson-vt's default. */
const BUFFER = 64 / TILE_EXTENT;

export function* tilesOver({ minX, minY, maxX, maxY }: Box, zoom: number): Generator<Tile> {
  const [left, top] = toMercator(toLatLon([minX, maxY])).map((at) => at * 2 ** zoom - BUFFER);
  const [right, bottom] = toMercator(toLatLon([maxX, minY])).map((at) => at * 2 ** zoom + BUFFER);
  for (let x = Math.floor(left); x < right; x++) {
    for (let y = Math.floor(top); y < bottom; y++) yield [zoom, x, y];
  }
}

/** The tile itself and those inside it, down to `lastZoom`. */
export function* tilesWithin([zoom, x, y]: Tile, lastZoom: number): Generator<Tile> {
  yield [zoom, x, y];
  if (zoom === lastZoom) return;
  for (const i of [0, 1, 2, 3])
    yield* tilesWithin([zoom + 1, 2 * x + (i % 2), 2 * y + (i >> 1)], lastZoom);
}

/** MBTiles counts rows from the south. */
export function rowOf([zoom, , y]: Tile): number {
  return 2 ** zoom - 1 - y;
}

/** False in the buffer, which belongs to the next tile. */
export function isOnTile(point: TilePoint): boolean {
  return point.every((at) => at >= 0 && at < TILE_EXTENT);
}

export function vertexAt([zoom, x, y]: Tile, [right, down]: TilePoint): Vertex {
  const [across, below] = [x + right / TILE_EXTENT, y + down / TILE_EXTENT].map(
    (at) => at / 2 ** zoom - 0.5,
  );
  const lat = toDegrees(Math.atan(Math.sinh(-2 * Math.PI * below)));
  return toVertex({ lat, lon: across * 360 }).map(Math.round) as Vertex;
}

export function boxOfTile(tile: Tile): Box {
  const [minX, minY] = vertexAt(tile, [0, TILE_EXTENT]);
  const [maxX, maxY] = vertexAt(tile, [TILE_EXTENT, 0]);
  return { minX, minY, maxX, maxY };
}

/** Thins a line or a closed ring, which moves by at most `tolerance` tile units. */
export function thin(points: TilePoint[], tolerance: number): TilePoint[] {
  const kept = simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
    true,
  );
  return kept.map(({ x, y }) => [x, y]);
}

/** Groups a feature's rings into polygons, each an outer ring followed by its holes. */
export function polygonsOf(rings: TilePoint[][]): TilePoint[][][] {
  const polygons: TilePoint[][][] = [];
  for (const ring of rings) {
    if (signedArea(ring) > 0) polygons.push([ring]);
    else polygons.at(-1)?.push(ring);
  }
  return polygons;
}
