import type { Work } from '@/utils/general/work';
import { COLUMNS_PER_UNIT, heightAt, ROWS_PER_UNIT, type Terrain } from '@/utils/terrain/terrain';
import {
  COLUMN_COUNT,
  EARTH_RADIUS_M,
  sightLineOf,
  VIEW_REACH_M,
  type Viewpoint,
} from '@/utils/view/viewpoint';

/** The model rounds off summits and includes trees, so the eye is put well above it. */
const EYE_M = 10;
/** Ground nearer than this hides nothing. */
export const NEAREST_M = 50;
/** The drop at distance d is this times d²: the Earth's curve, less refraction. */
const DROP = 0.87 / (2 * EARTH_RADIUS_M);

const STEP_UNIT_M = 10;
const LONGEST_STEP_M = 80;
/** A line is cast in legs of this many steps, and a leg that cannot be seen is passed over. */
const LEG_STEPS = 16;
/** Between the model's samples, at Malin Head. */
const LEAST_SPACING_M = 78;
/** Shading looks to each side of a line, so that ground is unpacked with it. */
const SAMPLES_BESIDE = 4;

/** Where each line is sampled. Steps lengthen with distance, to about the spacing of the model. */
export const STEPS_M = [NEAREST_M];
for (let atM = NEAREST_M; atM < VIEW_REACH_M;) {
  const stepM = Math.min(LONGEST_STEP_M, Math.ceil(Math.sqrt(atM) / STEP_UNIT_M) * STEP_UNIT_M);
  STEPS_M.push((atM = Math.min(VIEW_REACH_M, atM + stepM)));
}
const STEP_COUNT = STEPS_M.length;
const STEP_BEFORE = new Uint16Array(VIEW_REACH_M / STEP_UNIT_M + 1);
STEPS_M.slice(0, -1).forEach((atM, step) => STEP_BEFORE.fill(step, atM / STEP_UNIT_M));

/**
 * For each of STEPS_M along one line, the steepest slope (rise over distance) from the eye to any
 * ground so far. Ground is in sight where this climbs, and hidden where it is level.
 */
export type Horizon = Float32Array;

export function* castHorizons(eye: Viewpoint, terrain: Terrain): Work<Horizon[]> {
  const all = new Float32Array(COLUMN_COUNT * STEP_COUNT);
  const horizons: Horizon[] = [];
  for (let column = 0; column < COLUMN_COUNT; column++) {
    horizons.push(all.subarray(column * STEP_COUNT, (column + 1) * STEP_COUNT));
    castHorizon(eye, terrain, column, horizons[column]);
    if (column % 8 === 0) yield;
  }
  return horizons;
}

function castHorizon(eye: Viewpoint, terrain: Terrain, column: number, into: Horizon): void {
  const { heights, width } = terrain;
  const line = sightLineOf(eye, column);
  const x = eye.x * COLUMNS_PER_UNIT - terrain.firstColumn;
  const y = eye.y * ROWS_PER_UNIT - terrain.firstRow;
  const dx = line.dx * COLUMNS_PER_UNIT;
  const dy = line.dy * ROWS_PER_UNIT;
  const ddx = line.ddx * COLUMNS_PER_UNIT;
  const ddy = line.ddy * ROWS_PER_UNIT;
  // Hot loops would pay for each read of an import or export.
  const height = heightAt;
  const steps = STEPS_M;
  terrain.unpack(x, y, 1, -Infinity);
  const eyeM = height(heights, width, x, y) + EYE_M;
  let steepest = -Infinity;
  for (let first = 0; first < STEP_COUNT; first += LEG_STEPS) {
    const end = first + LEG_STEPS < STEP_COUNT ? first + LEG_STEPS : STEP_COUNT;
    const nearM = steps[first];
    const farM = steps[end - 1];
    const midM = (nearM + farM) / 2;
    // Ground on this leg must be at least so high to show over what is nearer.
    const showsM = eyeM + steepest * (steepest > 0 ? nearM : farM) + DROP * nearM * nearM;
    const reach = (farM - midM) / LEAST_SPACING_M + SAMPLES_BESIDE;
    if (
      !terrain.unpack(x + (dx + ddx * midM) * midM, y + (dy + ddy * midM) * midM, reach, showsM)
    ) {
      into.fill(steepest, first, end);
      continue;
    }
    for (let step = first; step < end; step++) {
      const d = steps[step];
      const groundM = height(heights, width, x + (dx + ddx * d) * d, y + (dy + ddy * d) * d);
      const slope = (groundM - eyeM) / d - DROP * d;
      if (slope > steepest) steepest = slope;
      into[step] = steepest;
    }
  }
}

/** The last step that is no further than a distance, and never the last of all. */
export function stepBefore(distanceM: number): number {
  return STEP_BEFORE[(distanceM / STEP_UNIT_M) | 0];
}

/** The slope at which the ground at a distance is seen, or else that of the ridge that hides it. */
export function slopeAt(horizon: Horizon, distanceM: number): number {
  if (distanceM <= NEAREST_M) return horizon[0];
  const step = stepBefore(distanceM);
  const fromM = STEPS_M[step];
  const share = (distanceM - fromM) / (STEPS_M[step + 1] - fromM);
  return horizon[step] + (horizon[step + 1] - horizon[step]) * share;
}

/** How far off the first ground is that reaches a slope. Null for the sky. */
export function distanceAt(horizon: Horizon, slope: number): number | null {
  const step = horizon.findIndex((reached) => reached >= slope);
  if (step <= 0) return step < 0 ? null : NEAREST_M;
  const share = (slope - horizon[step - 1]) / (horizon[step] - horizon[step - 1]);
  return STEPS_M[step - 1] + (STEPS_M[step] - STEPS_M[step - 1]) * share;
}

export function skylineOf(horizon: Horizon): number {
  return horizon[STEP_COUNT - 1];
}
