import { BuildError } from '@/services/dataBuild/BuildError';
import type { HeightTile } from '@/services/dataBuild/read/terrain/heightTiles';
import { labelOf } from '@/services/dataBuild/report';
import type { PlacedArea } from '@/services/dataBuild/shape/area';
import { landOf } from '@/services/dataBuild/shape/land';
import { boxOf, toLatLon, toVertex, type Vertex } from '@/utils/geometry/outline';
import { encodePiece, PIECE_SIZE, pieceAt, SAMPLES_PER_DEG } from '@/utils/terrain/pieces';

/** Ground further than this from every townland is left out. */
const TERRAIN_REACH_M = 20_000;

export interface TerrainRow {
  piece: number;
  heights: string;
}

/** Cuts the tiles into pieces. One that is all sea is left out, since the app takes it for sea. */
export function cutTerrain(tiles: HeightTile[], townlands: PlacedArea[]): TerrainRow[] {
  if (tiles.length === 0) return [];
  const bare = townlands.find(({ inside }) => heightAt(tiles, inside) === null);
  if (bare) {
    const { lat, lon } = toLatLon(bare.inside);
    throw new BuildError(
      `The terrain lacks the tile under ${labelOf(bare)}, at ${lat.toFixed(2)}, ${lon.toFixed(2)}. Add it, or the land there would be drawn as sea.`,
    );
  }

  const land = landOf(townlands);
  const { minX, minY, maxX, maxY } = land.extent(TERRAIN_REACH_M);
  const [[west, south], [east, north]] = [sampleAt([minX, minY]), sampleAt([maxX, maxY])];
  const rows = [];
  for (let row = pieceStart(south); row <= north; row += PIECE_SIZE) {
    for (let column = pieceStart(west); column <= east; column += PIECE_SIZE) {
      const corners = [vertexAt(column, row), vertexAt(column + PIECE_SIZE, row + PIECE_SIZE)];
      if (!land.isNear(boxOf(corners), TERRAIN_REACH_M)) continue;
      const heights = pieceFrom(tiles, column, row);
      if (!heights.some(Boolean)) continue;
      const piece = pieceAt(column / PIECE_SIZE, row / PIECE_SIZE);
      rows.push({ piece, heights: encodePiece(heights) });
    }
  }
  return rows;
}

/** The nearest sample, or null where there is no tile. */
export function heightAt(tiles: HeightTile[], vertex: Vertex): number | null {
  return heightOf(tiles, ...sampleAt(vertex));
}

function pieceFrom(tiles: HeightTile[], column: number, row: number): Int16Array {
  const near = tiles.filter(
    ({ west, north, width, height }) =>
      column + PIECE_SIZE > west &&
      column < west + width &&
      row <= north &&
      row + PIECE_SIZE > north - height,
  );
  return new Int16Array(PIECE_SIZE ** 2).map(
    (_, i) => heightOf(near, column + (i % PIECE_SIZE), row + Math.floor(i / PIECE_SIZE)) ?? 0,
  );
}

function heightOf(tiles: HeightTile[], column: number, row: number): number | null {
  for (const { west, north, width, height, heights } of tiles) {
    const right = column - west;
    const down = north - row;
    if (right >= 0 && right < width && down >= 0 && down < height) {
      return heights[down * width + right];
    }
  }
  return null;
}

export function sampleAt(vertex: Vertex): [column: number, row: number] {
  const { lat, lon } = toLatLon(vertex);
  return [Math.round(lon * SAMPLES_PER_DEG.lon), Math.round(lat * SAMPLES_PER_DEG.lat)];
}

function vertexAt(column: number, row: number): Vertex {
  return toVertex({ lon: column / SAMPLES_PER_DEG.lon, lat: row / SAMPLES_PER_DEG.lat });
}

function pieceStart(sample: number): number {
  return Math.floor(sample / PIECE_SIZE) * PIECE_SIZE;
}
