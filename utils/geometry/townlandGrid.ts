import { bySize, type Sized, type Townland } from '@/utils/data/townland';
import {
  type Box,
  boxesMeet,
  boxOf,
  ringsOf,
  type Shape,
  type Vertex,
} from '@/utils/geometry/outline';

/** About 85 m by 70 m: most cells lie in one townland, and the rest hold a few edges. */
const CELL_WIDTH = 128;
const CELL_HEIGHT = 64;
/** A point this near an edge is on it. About a micrometre: it absorbs only rounding. */
const ON_EDGE = 1e-6;
/** One object, because hot loops would pay for each read of an exported constant. */
export const GRID = { CELL_WIDTH, CELL_HEIGHT, ON_EDGE };

export type Ground = Shape & Sized;

/** A townland whose boundary passes through a cell. */
interface Claim<T> {
  townland: T;
  /** Every edge that a ray going east from the cell can meet, as ax, ay, bx, by with ay ≤ by. */
  eastward: number[];
}

interface Cell<T> {
  /** The smaller townland first. */
  claims: Claim<T>[];
  /** The townland that has whatever the claims leave. */
  rest: T | null;
  /** The edges that may touch the cell, as ax, ay, bx, by. */
  edges: number[];
}

export interface TownlandGrid<T = Townland> {
  /** The cell that starts at x = column × CELL_WIDTH and y = row × CELL_HEIGHT. */
  cellAt(column: number, row: number): Cell<T>;
  townlandAt(x: number, y: number): T | null;
}

/**
 * Cells are worked out on first use, so a new grid costs almost nothing and a walker pays only for
 * the ground they look at. Those within `box` are remembered; answers are the same either way.
 */
export function createTownlandGrid<T extends Ground>(
  townlands: readonly T[],
  box: Box,
): TownlandGrid<T> {
  const ordered = [...townlands].sort(bySize);
  const firstColumn = Math.floor(box.minX / CELL_WIDTH);
  const firstRow = Math.floor(box.minY / CELL_HEIGHT);
  const columnCount = Math.floor(box.maxX / CELL_WIDTH) - firstColumn + 1;
  const rowCount = Math.floor(box.maxY / CELL_HEIGHT) - firstRow + 1;
  const rows = new Array<(Cell<T> | undefined)[] | undefined>(rowCount);

  function cellAt(column: number, row: number): Cell<T> {
    const i = column - firstColumn;
    const j = row - firstRow;
    if (!(i >= 0 && i < columnCount && j >= 0 && j < rowCount)) {
      return buildCell(ordered, column, row);
    }
    const cells = (rows[j] ??= new Array<Cell<T> | undefined>(columnCount));
    return (cells[i] ??= buildCell(ordered, column, row));
  }

  function townlandAt(x: number, y: number): T | null {
    const { claims, rest } = cellAt(Math.floor(x / CELL_WIDTH), Math.floor(y / CELL_HEIGHT));
    // Of the townlands on whose edge the point lies, and the one beneath them, the lowest id wins.
    let winner: T | null = null;
    for (let i = 0; i < claims.length; i++) {
      const side = sideOf(claims[i].eastward, x, y);
      if (side === OUTSIDE) continue;
      winner = lowerId(winner, claims[i].townland);
      if (side === INSIDE) return winner;
    }
    return winner ? lowerId(winner, rest) : rest;
  }

  return { cellAt, townlandAt };
}

/** For a single question, where no grid is worth keeping. */
export function groundAt<T extends Ground>(areas: readonly T[], vertex: Vertex): T | null {
  return createTownlandGrid(areas, boxOf([vertex])).townlandAt(...vertex);
}

const OUTSIDE = 0;
const INSIDE = 1;
const ON_BOUNDARY = 2;

/** The even-odd rule, on a ray going east. */
function sideOf(edges: number[], x: number, y: number): number {
  let side = OUTSIDE;
  for (let i = 0, end = edges.length; i < end; i += 4) {
    const ay = edges[i + 1];
    const by = edges[i + 3];
    if (y < ay - ON_EDGE || y > by + ON_EDGE) continue;
    const ax = edges[i];
    const dx = edges[i + 2] - ax;
    const dy = by - ay;
    const left = dx * (y - ay) - dy * (x - ax);
    const lengthSquared = dx * dx + dy * dy;
    if (left * left <= ON_EDGE * ON_EDGE * lengthSquared) {
      if (Math.abs(x - ax - dx / 2) <= Math.abs(dx) / 2 + ON_EDGE) return ON_BOUNDARY;
    }
    if (left > 0 && y >= ay && y < by) side ^= INSIDE;
  }
  return side;
}

function lowerId<T extends Ground>(a: T | null, b: T | null): T | null {
  return a && b ? (a.id < b.id ? a : b) : (a ?? b);
}

function buildCell<T extends Ground>(ordered: T[], column: number, row: number): Cell<T> {
  // One unit of overlap keeps rounding at a cell's border from hiding an edge.
  const box = {
    minX: column * CELL_WIDTH - 1,
    minY: row * CELL_HEIGHT - 1,
    maxX: (column + 1) * CELL_WIDTH + 1,
    maxY: (row + 1) * CELL_HEIGHT + 1,
  };
  const cell: Cell<T> = { claims: [], rest: null, edges: [] };
  for (let i = 0; i < ordered.length && !cell.rest; i++) {
    const townland = ordered[i];
    if (!boxesMeet(townland, box)) continue;
    const edgesBefore = cell.edges.length;
    const eastward = collectEdges(townland, box, cell.edges);
    if (cell.edges.length > edgesBefore) cell.claims.push({ townland, eastward });
    else if (sideOf(eastward, box.minX, box.minY) === INSIDE) cell.rest = townland;
  }
  return cell;
}

/** Returns the townland's edges in or due east of the box, and adds the former to `touching`. */
function collectEdges(townland: Shape, box: Box, touching: number[]): number[] {
  const { minX, minY, maxX, maxY } = box;
  const eastward: number[] = [];
  for (const ring of ringsOf(townland)) {
    for (let i = 1; i < ring.length; i++) {
      const isRising = ring[i - 1][1] <= ring[i][1];
      const a = ring[isRising ? i - 1 : i];
      const b = ring[isRising ? i : i - 1];
      if (b[1] < minY || a[1] > maxY || (a[0] < minX && b[0] < minX)) continue;
      eastward.push(a[0], a[1], b[0], b[1]);
      if (a[0] > maxX && b[0] > maxX) continue;
      // A slanting edge passes the box by when the centre is further from its line than a corner can be.
      const dx = b[0] - a[0];
      const dy = b[1] - a[1];
      const offset = dx * (minY + maxY - 2 * a[1]) - dy * (minX + maxX - 2 * a[0]);
      if (Math.abs(offset) <= Math.abs(dx) * (maxY - minY) + dy * (maxX - minX)) {
        touching.push(a[0], a[1], b[0], b[1]);
      }
    }
  }
  return eastward;
}
