import { type Box, UNITS_PER_DEG } from '@/utils/geometry/outline';
import {
  decodePiece,
  PIECE_SIZE,
  pieceAt,
  SAMPLES_PER_DEG,
  topOfPiece,
} from '@/utils/terrain/pieces';

export const COLUMNS_PER_UNIT = SAMPLES_PER_DEG.lon / UNITS_PER_DEG;
export const ROWS_PER_UNIT = SAMPLES_PER_DEG.lat / UNITS_PER_DEG;

export interface StoredPiece {
  piece: number;
  heights: string;
}

/**
 * The heights around a place, in rows from the south-west. Columns and rows count from its own corner.
 * Heights are 0 where there is no piece, and until they are unpacked.
 */
export interface Terrain {
  heights: Int16Array;
  width: number;
  firstColumn: number;
  firstRow: number;
  /**
   * Unpacks the ground within `reach` samples of a point, unless none of it can be higher than
   * `aboveM`. It says which. From a valley, most pieces are never unpacked.
   */
  unpack(column: number, row: number, reach: number, aboveM: number): boolean;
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
export function createTerrain(box: Box, stored: StoredPiece[]): Terrain {
  const { rows, west, south } = layoutOf(box);
  const byNumber = new Map(stored.map(({ piece, heights }) => [piece, heights]));
  const packed = rows.flat().map((piece) => byNumber.get(piece) ?? '');
  const tops = Int16Array.from(packed, (text) => (text ? topOfPiece(text) : 0));
  const [size, across, up] = [PIECE_SIZE, rows[0].length, rows.length];
  const width = across * size;
  const heights = new Int16Array(width * up * size);

  function unpack(column: number, row: number, reach: number, aboveM: number): boolean {
    const left = column > reach ? ((column - reach) / size) | 0 : 0;
    const bottom = row > reach ? ((row - reach) / size) | 0 : 0;
    const right = ((column + reach) / size) | 0;
    const top = ((row + reach) / size) | 0;
    let isHigher = false;
    let isPacked = false;
    for (let j = bottom; j <= top && j < up; j++) {
      for (let i = left; i <= right && i < across; i++) {
        if (tops[j * across + i] > aboveM) isHigher = true;
        if (packed[j * across + i]) isPacked = true;
      }
    }
    for (let j = bottom; isHigher && isPacked && j <= top && j < up; j++) {
      for (let i = left; i <= right && i < across; i++) {
        const text = packed[j * across + i];
        if (text) decodePiece(text, heights, (j * width + i) * size, width);
        packed[j * across + i] = '';
      }
    }
    return isHigher;
  }
  return { heights, width, firstColumn: west * size, firstRow: south * size, unpack };
}

/** Bilinear, on ground that has been unpacked. */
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
  const { heights, width } = terrain;
  const column = Math.floor(x * COLUMNS_PER_UNIT - terrain.firstColumn);
  const row = Math.floor(y * ROWS_PER_UNIT - terrain.firstRow);
  terrain.unpack(column, row, 1, -Infinity);
  const at = row * width + column;
  return Math.min(heights[at], heights[at + 1], heights[at + width], heights[at + width + 1]) <= 0;
}
