import type { Townland } from '@/utils/data/townland';
import { GRID, type TownlandGrid } from '@/utils/geometry/townlandGrid';

const { CELL_WIDTH, CELL_HEIGHT, ON_EDGE } = GRID;

export const FACING_REACH_M = 3000;
const STEP_M = 25;
/** One step can land in a stream, or in a sliver between two outlines. */
const GAP_STEPS = 2;
/** Crossings closer together than this are one crossing. */
const SAME_M = 1e-4;

export interface Facing {
  townland: Townland;
  /** To where the ray last enters the townland before the step that lands in it. */
  distanceM: number;
  /** Two or more steps on the way lie in no townland. */
  isAcrossGap: boolean;
  /** The step that lands in it. */
  stepM: number;
}

/** A stretch of the line that lies in no townland. */
export interface Gap {
  /** Where the line leaves the last townland. */
  fromM: number;
  /** The last step that lies in none. */
  toM: number;
}

/** A start in units, and the units covered by each metre along it. */
export interface Ray {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

/**
 * The first 25 m step, up to 3 km, that lands in a townland other than `current`. The ground can
 * change only where the ray meets an edge, so only the step after each crossing is looked up.
 * `start` is the ground at `fromM`.
 */
export function castFacing(
  grid: TownlandGrid,
  ray: Ray,
  start: Townland | null,
  currentId: string,
  fromM = 0,
): Facing | null {
  let atM = fromM;
  let ground = start;
  let gapSteps = 0;
  while (atM < FACING_REACH_M) {
    const isElsewhere = ground !== null && ground.id !== currentId;
    const crossingM = isElsewhere ? atM : nextCrossing(grid, ray, atM - SAME_M, FACING_REACH_M);
    if (crossingM === Infinity) break;
    const stepM = Math.max(atM + STEP_M, Math.ceil((crossingM - SAME_M) / STEP_M) * STEP_M);
    if (!ground) gapSteps += (stepM - Math.max(atM, STEP_M)) / STEP_M;
    atM = stepM;
    ground = grid.townlandAt(ray.x + ray.dx * atM, ray.y + ray.dy * atM);
    if (ground && ground.id !== currentId) {
      const distanceM = lastEntry(grid, ray, ground, Math.max(crossingM, 0), atM);
      return { townland: ground, distanceM, isAcrossGap: gapSteps >= GAP_STEPS, stepM };
    }
  }
  return null;
}

/** The same rule carried on from the faced townland: each later step in another one adds it. */
export function castBeyond(grid: TownlandGrid, ray: Ray, faced: Facing): Facing[] {
  const { townland, stepM } = faced;
  const next = castFacing(grid, ray, townland, townland.id, stepM);
  return next ? [next, ...castBeyond(grid, ray, next)] : [];
}

/** The first run of steps, up to 3 km, that lies in no townland. */
export function castGap(grid: TownlandGrid, ray: Ray): Gap | null {
  const isGapAt = (atM: number): boolean =>
    !grid.townlandAt(ray.x + ray.dx * atM, ray.y + ray.dy * atM);
  for (let firstM = STEP_M; firstM <= FACING_REACH_M; firstM += STEP_M) {
    if (!isGapAt(firstM)) continue;
    let toM = firstM;
    while (toM < FACING_REACH_M && isGapAt(toM + STEP_M)) toM += STEP_M;
    if (toM === FACING_REACH_M || toM - firstM >= (GAP_STEPS - 1) * STEP_M) {
      return { fromM: lastEntry(grid, ray, null, firstM - STEP_M, firstM), toM };
    }
  }
  return null;
}

/** The end of the last stretch between `fromM` and `toM` that is not the given ground. */
function lastEntry(
  grid: TownlandGrid,
  ray: Ray,
  townland: Townland | null,
  fromM: number,
  toM: number,
): number {
  let entryM = fromM;
  for (let atM = fromM; ;) {
    const crossingM = nextCrossing(grid, ray, atM + SAME_M, toM);
    if (crossingM === Infinity) return entryM;
    const midM = (atM + crossingM) / 2;
    if (grid.townlandAt(ray.x + ray.dx * midM, ray.y + ray.dy * midM) !== townland) {
      entryM = crossingM;
    }
    atM = crossingM;
  }
}

/** Where the ray first meets an edge between two distances, or Infinity. Walks cell by cell. */
function nextCrossing(grid: TownlandGrid, ray: Ray, fromM: number, toM: number): number {
  const { x, y, dx, dy } = ray;
  let column = Math.floor((x + dx * fromM) / CELL_WIDTH);
  let row = Math.floor((y + dy * fromM) / CELL_HEIGHT);
  const columnStep = dx < 0 ? -1 : 1;
  const rowStep = dy < 0 ? -1 : 1;
  const columnM = (CELL_WIDTH / dx) * columnStep;
  const rowM = (CELL_HEIGHT / dy) * rowStep;
  let nextColumnM = dx ? ((dx < 0 ? column : column + 1) * CELL_WIDTH - x) / dx : Infinity;
  let nextRowM = dy ? ((dy < 0 ? row : row + 1) * CELL_HEIGHT - y) / dy : Infinity;
  const limitM = toM + SAME_M;

  for (let nearestM = Infinity; ;) {
    const { edges } = grid.cellAt(column, row);
    if (edges.length > 0) nearestM = nearestMeeting(edges, ray, fromM, nearestM);
    const leaveM = nextColumnM < nextRowM ? nextColumnM : nextRowM;
    if (nearestM <= leaveM || !(leaveM <= limitM)) return nearestM <= limitM ? nearestM : Infinity;
    if (nextColumnM < nextRowM) {
      column += columnStep;
      nextColumnM += columnM;
    } else {
      row += rowStep;
      nextRowM += rowM;
    }
  }
}

/** The least distance from `fromM` on at which the ray meets one of the edges, if under `nearestM`. */
function nearestMeeting(edges: number[], ray: Ray, fromM: number, nearestM: number): number {
  const { x, y, dx, dy } = ray;
  const graze = 2 * ON_EDGE;
  const speedSquared = dx * dx + dy * dy;
  for (let i = 0, end = edges.length; i < end; i += 4) {
    const ax = edges[i] - x;
    const ay = edges[i + 1] - y;
    const bx = edges[i + 2] - x;
    const by = edges[i + 3] - y;
    const sideA = dx * ay - dy * ax;
    const sideB = dx * by - dy * bx;
    if (sideA > graze ? sideB > graze : sideA < -graze && sideB < -graze) continue;
    const aM = (ax * dx + ay * dy) / speedSquared;
    const bM = (bx * dx + by * dy) / speedSquared;
    const touchesA = sideA <= graze && sideA >= -graze;
    const touchesB = sideB <= graze && sideB >= -graze;
    // A ray that runs along an edge meets it at both ends.
    if (touchesA && aM >= fromM && aM < nearestM) nearestM = aM;
    if (touchesB && bM >= fromM && bM < nearestM) nearestM = bM;
    if (touchesA || touchesB) continue;
    const meetM = aM + ((bM - aM) * sideA) / (sideA - sideB);
    if (meetM >= fromM && meetM < nearestM) nearestM = meetM;
  }
  return nearestM;
}
