import type { Work } from '@/utils/general/work';
import { type Box, UNITS_PER_DEG } from '@/utils/geometry/outline';
import { decodePiece, PIECE_SIZE, pieceAt, SAMPLES_PER_DEG } from '@/utils/terrain/pieces';

export const COLUMNS_PER_UNIT = SAMPLES_PER_DEG.lon / UNITS_PER_DEG;
export const ROWS_PER_UNIT = SAMPLES_PER_DEG.lat / UNITS_PER_DEG;

export interface StoredPiece {
  piece: number;
  heights: string;
}

/** The heights around a place, in rows from the south-west. They are 0 where there is no piece. */
export interface Terrain {
  heights: Int16Array;
  width: number;
  firstColumn: number;
  firstRow: number;
}

/** The pieces that hold every sample needed within the box, in rows from the south-west. */
function layoutOf({ minX, minY, maxX, maxY }: Box): {
  rows: number[][];
  west: number;
  south: number;
} {
  const west = Math.floor((minX * COLUMNS_PER_UNIT) / PIECE_SIZE);
  const south = Math.floor((minY * ROWS_PER_UNIT) / PIECE_SIZE);
  const east = Math.floor((maxX * COLUMNS_PER_UNIT + 1) / PIECE_SIZE);
  const north = Math.floor((maxY * ROWS_PER_UNIT + 1) / PIECE_SIZE);
  const rows = Array.from({ length: north - south + 1 }, (_, j) =>
    Array.from({ length: east - west + 1 }, (_, i) => pieceAt(west + i, south + j)),
  );
  return { rows, west, south };
}

export function piecesOf(box: Box): number[] {
  return layoutOf(box).rows.flat();
}

/** `stored` are those of `piecesOf(box)` that exist. */
export function* assembleTerrain(box: Box, stored: StoredPiece[]): Work<Terrain> {
  const { rows, west, south } = layoutOf(box);
  const texts = new Map(stored.map(({ piece, heights }) => [piece, heights]));
  const width = rows[0].length * PIECE_SIZE;
  const heights = new Int16Array(width * rows.length * PIECE_SIZE);
  for (let j = 0; j < rows.length; j++) {
    for (let i = 0; i < rows[j].length; i++) {
      const text = texts.get(rows[j][i]);
      if (text) decodePiece(text, heights, (j * width + i) * PIECE_SIZE, width);
      yield;
    }
  }
  return { heights, width, firstColumn: west * PIECE_SIZE, firstRow: south * PIECE_SIZE };
}

/** Bilinear, at a column and row that count from the terrain's own corner. */
export function heightAt(heights: Int16Array, width: number, column: number, row: number): number {
  const i = column | 0;
  const j = row | 0;
  const east = column - i;
  const at = j * width + i;
  const southWest = heights[at];
  const northWest = heights[at + width];
  const south = southWest + (heights[at + 1] - southWest) * east;
  return south + (northWest + (heights[at + width + 1] - northWest) * east - south) * (row - j);
}

/** The model's sea is at 0, so ground in no townland is sea if a sample beside it is that low. */
export function isAtSeaLevel(terrain: Terrain, x: number, y: number): boolean {
  const { heights, width, firstColumn, firstRow } = terrain;
  const at =
    Math.floor(y * ROWS_PER_UNIT - firstRow) * width +
    Math.floor(x * COLUMNS_PER_UNIT - firstColumn);
  return Math.min(heights[at], heights[at + 1], heights[at + width], heights[at + width + 1]) <= 0;
}
