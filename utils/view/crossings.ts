import type { Work } from '@/utils/general/work';
import { type Ring, ringsOf, type Shape } from '@/utils/geometry/outline';
import {
  COLUMN_COUNT,
  COSINES,
  eastOf,
  northOf,
  SINES,
  VIEW_REACH_M,
  type Viewpoint,
} from '@/utils/view/viewpoint';

const SHAPE_BITS = 14;
const PARTS_PER_M = 4;

/**
 * Where a sight line crosses an outline: the distance and the shape's index, in one integer that
 * sorts by distance. Crossings past the View's reach are put at the reach.
 */
export type Crossing = number;

export function distanceOf(crossing: Crossing): number {
  return (crossing >> SHAPE_BITS) / PARTS_PER_M;
}

export function shapeOf(crossing: Crossing): number {
  return crossing & ((1 << SHAPE_BITS) - 1);
}

/** For each column, in no order. Each edge goes to the lines that it spans, so none is searched for. */
export function* findCrossings(eye: Viewpoint, shapes: Shape[]): Work<Crossing[][]> {
  const columns = Array.from({ length: COLUMN_COUNT }, (): Crossing[] => []);
  for (let index = 0; index < shapes.length; index++) {
    for (const ring of ringsOf(shapes[index])) addRing(eye, ring, index, columns);
    if (index % 4 === 0) yield;
  }
  return columns;
}

function addRing(eye: Viewpoint, ring: Ring, index: number, columns: Crossing[][]): void {
  const count = COLUMN_COUNT;
  const sines = SINES;
  const cosines = COSINES;
  const reachM = VIEW_REACH_M;
  const perRadian = count / (2 * Math.PI);
  let lastEast = 0;
  let lastNorth = 0;
  let lastTurn = 0;
  for (let i = 0; i < ring.length; i++) {
    const east = eastOf(eye, ring[i][0], ring[i][1]);
    const north = northOf(eye, east, ring[i][1]);
    const turn = Math.atan2(east, north) * perRadian;
    if (i > 0) {
      const low = turn < lastTurn ? turn : lastTurn;
      const high = turn < lastTurn ? lastTurn : turn;
      // An edge spans under half a turn, so one that seems to span more passes south of the eye.
      const isSouth = high - low > count / 2;
      const end = isSouth ? Math.floor(low) + count : Math.floor(high);
      const twiceArea = lastEast * north - lastNorth * east;
      for (let at = Math.floor(isSouth ? high : low) + 1; at <= end; at++) {
        const column = (at + count) % count;
        const across = sines[column] * (north - lastNorth) - cosines[column] * (east - lastEast);
        const distanceM = twiceArea / across;
        const heldM = distanceM > reachM ? reachM : distanceM > 0 ? distanceM : 0;
        columns[column].push(((heldM * PARTS_PER_M + 0.5) << SHAPE_BITS) | index);
      }
    }
    lastEast = east;
    lastNorth = north;
    lastTurn = turn;
  }
}
