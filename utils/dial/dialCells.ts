import type { Townland } from '@/utils/data/townland';
import { type DialOutline, FINENESS } from '@/utils/dial/dialOutlines';
import type { Point } from '@/utils/dial/dialPlane';

/** In screen points: fine enough to place a name. */
const CELL = 8;
/** Room beyond this does a name no good, so it goes by the distance from the walker instead. */
const AMPLE_ROOM = 40;
/** Of the way to the rim. */
const BEST_SHARE = 0.6;

/** The outlines as a coarse picture, so that names are placed at the same small cost at any range. */
export interface DialCells {
  outlines: DialOutline[];
  /** The cells to a side. */
  size: number;
  /** Row by row: 0 in no townland, or else 1 more than the outline's index. */
  owners: Uint16Array;
}

/** The most open ground of a townland on the dial. */
export interface Spot extends Point {
  townland: Townland;
  /** To the nearest boundary or the rim, in points. */
  room: number;
}

export function cellsOf(outlines: DialOutline[], reach: number): DialCells {
  const size = 2 * Math.ceil(reach / CELL) + 2;
  const owners = new Uint16Array(size * size);
  const perCorner = 1 / (CELL * FINENESS);
  const middle = (size - 1) / 2;
  outlines.forEach(({ rings }, index) => {
    // Each crossing of a row's centre line, as the number of the first cell after it.
    const crossings: number[] = [];
    for (const ring of rings) {
      let ax = ring[ring.length - 2] * perCorner + middle;
      let ay = ring[ring.length - 1] * perCorner + middle;
      let aRow = Math.ceil(ay);
      for (let i = 0; i < ring.length; i += 2) {
        const bx = ring[i] * perCorner + middle;
        const by = ring[i + 1] * perCorner + middle;
        const bRow = Math.ceil(by);
        if (aRow !== bRow) {
          const endRow = Math.min(size, Math.max(aRow, bRow));
          for (let row = Math.max(0, Math.min(aRow, bRow)); row < endRow; row++) {
            const column = Math.ceil(ax + ((bx - ax) * (row - ay)) / (by - ay));
            crossings.push(row * size + (column < 0 ? 0 : column > size ? size : column));
          }
        }
        ax = bx;
        ay = by;
        aRow = bRow;
      }
    }
    const ordered = new Int32Array(crossings).sort();
    for (let i = 0; i < ordered.length; i += 2) owners.fill(index + 1, ordered[i], ordered[i + 1]);
  });
  return { outlines, size, owners };
}

export function ownerAt({ outlines, size, owners }: DialCells, { x, y }: Point): Townland | null {
  const column = Math.floor(x / CELL + size / 2);
  const row = Math.floor(y / CELL + size / 2);
  if (column < 0 || column >= size) return null;
  return outlines[owners[row * size + column] - 1]?.townland ?? null;
}

/** One for each townland within `reach` of the middle, the roomiest first. */
export function spotsOf({ outlines, size, owners }: DialCells, reach: number): Spot[] {
  const middle = (size - 1) / 2;
  const rim = reach / CELL;
  // Two sweeps, each taking from the cells already passed, give the distance to a boundary in cells.
  const room = new Float32Array(owners.length);
  for (let row = 1; row < size - 1; row++) {
    const y = row - middle;
    const chord = Math.sqrt(Math.max(0, rim * rim - y * y));
    for (let column = Math.ceil(middle - chord); column < middle + chord; column++) {
      const i = row * size + column;
      const owner = owners[i];
      const isInner =
        owner > 0 &&
        owners[i - 1] === owner &&
        owners[i + 1] === owner &&
        owners[i - size] === owner &&
        owners[i + size] === owner;
      room[i] = isInner ? roomFrom(room, i, -1, -size) : 0.5;
    }
  }
  const best = new Array<(Spot & { score: number }) | undefined>(outlines.length + 1);
  for (let i = owners.length - size - 2; i > size; i--) {
    if (room[i] <= 0.5) continue;
    room[i] = Math.min(room[i], roomFrom(room, i, 1, size));
    const points = Math.min(AMPLE_ROOM, room[i] * CELL);
    const bestScore = best[owners[i]]?.score ?? -Infinity;
    if (points <= bestScore) continue;
    const x = ((i % size) - middle) * CELL;
    const y = (Math.floor(i / size) - middle) * CELL;
    const score = points - 0.1 * Math.abs(Math.sqrt(x * x + y * y) - BEST_SHARE * reach);
    if (score <= bestScore) continue;
    best[owners[i]] = { townland: outlines[owners[i] - 1].townland, x, y, room: points, score };
  }
  return best.filter((spot) => spot !== undefined).sort((a, b) => b.score - a.score);
}

function roomFrom(room: Float32Array, i: number, across: number, down: number): number {
  return Math.min(
    room[i + across] + 1,
    room[i + down] + 1,
    room[i + down - 1] + 1.4,
    room[i + down + 1] + 1.4,
  );
}
