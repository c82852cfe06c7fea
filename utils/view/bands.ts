import { bySize, type Names } from '@/utils/data/townland';
import type { Work } from '@/utils/general/work';
import type { Shape } from '@/utils/geometry/outline';
import type { Ground } from '@/utils/geometry/townlandGrid';
import { isAtSeaLevel, type Terrain } from '@/utils/terrain/terrain';
import { type Crossing, distanceOf, findCrossings, shapeOf } from '@/utils/view/crossings';
import { type Horizon, NEAREST_M, slopeAt, stepBefore, STEPS_M } from '@/utils/view/horizons';
import { sightLineOf, VIEW_REACH_M, type Viewpoint } from '@/utils/view/viewpoint';

/** Neighbours' outlines can part by a metre or so, which is no ground to draw. */
const SLIVER_M = 10;

export type ViewTownland = Ground & Names;

/** A stretch of a sight line over one kind of ground, of which at least some is in sight. */
export interface Band {
  townland: ViewTownland | null;
  isWater: boolean;
  nearM: number;
  farM: number;
}

interface Land {
  eye: Viewpoint;
  terrain: Terrain;
  horizons: Horizon[];
}

/** For each column, from near to far. Where outlines overlap, the smaller townland wins. */
export function* findBands(land: Land, townlands: ViewTownland[], lakes: Shape[]): Work<Band[][]> {
  const ordered = [...townlands].sort(bySize);
  const crossings = yield* findCrossings(land.eye, [...ordered, ...lakes]);
  const bands: Band[][] = [];
  for (let column = 0; column < crossings.length; column++) {
    bands.push(bandsAlong(land, column, crossings[column], ordered));
    if (column % 8 === 0) yield;
  }
  return bands;
}

/** Works inward from beyond every outline, where the line is sure to be in none. */
function bandsAlong(
  { eye, terrain, horizons }: Land,
  column: number,
  unsorted: Crossing[],
  townlands: ViewTownland[],
): Band[] {
  const horizon = horizons[column];
  const steps = STEPS_M;
  const nearestM = NEAREST_M;
  const slopeOf = slopeAt;
  const distance = distanceOf;
  const indexOf = shapeOf;
  const crossings = new Int32Array(unsorted).sort();
  const bands: Band[] = [];
  const within: number[] = [];
  let farM = VIEW_REACH_M;
  let farSlope = slopeAt(horizon, farM);

  /** Takes the ground from `nearM` out to what has been taken. */
  function take(nearM: number, townland: ViewTownland | null, isWater: boolean): void {
    const nearSlope = nearM < nearestM ? -Infinity : slopeOf(horizon, nearM);
    if (nearSlope < farSlope) {
      const last = bands[bands.length - 1];
      const isSame = last?.nearM === farM && last.townland === townland && last.isWater === isWater;
      if (isSame) last.nearM = nearM;
      else bands.push({ townland, isWater, nearM, farM });
    }
    farM = nearM;
    farSlope = nearSlope;
  }

  /** Ground in no townland may be sea for one part and a city for another. */
  function takeGap(nearM: number): void {
    const { dx, dy, ddx, ddy } = sightLineOf(eye, column);
    let wasSea: boolean | null = null;
    for (let step = stepBefore(farM); ; step--) {
      const d = step < 0 || steps[step] < nearM ? nearM : steps[step];
      if (d > nearM && horizon[step] === horizon[step + 1]) continue;
      const isSea = isAtSeaLevel(terrain, eye.x + (dx + ddx * d) * d, eye.y + (dy + ddy * d) * d);
      if (wasSea !== null && isSea !== wasSea) take(d, null, wasSea);
      if (d === nearM) return take(d, null, isSea);
      wasSea = isSea;
    }
  }

  for (let i = crossings.length - 1; farM >= nearestM; i--) {
    const nearM = i < 0 ? 0 : distance(crossings[i]);
    if (nearM < farM) {
      // Indexes put the smaller townland first, and lakes after every townland.
      let first = Infinity;
      let isLake = false;
      for (let j = 0; j < within.length; j++) {
        if (within[j] < first) first = within[j];
        if (within[j] >= townlands.length) isLake = true;
      }
      if (within.length > 0)
        take(nearM, first < townlands.length ? townlands[first] : null, isLake);
      else if (farM - nearM > SLIVER_M) takeGap(nearM);
    }
    if (i < 0) break;
    const shape = indexOf(crossings[i]);
    const at = within.indexOf(shape);
    if (at < 0) within.push(shape);
    else if (at < within.length - 1) within[at] = within.pop()!;
    else within.pop();
  }
  return bands.reverse();
}
