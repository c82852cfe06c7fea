import { COLUMNS_PER_UNIT, heightAt, ROWS_PER_UNIT } from '@/utils/terrain/terrain';
import { type Horizon, STEPS_M } from '@/utils/view/horizons';
import type { Relief } from '@/utils/view/panorama';
import { COSINES, sightLineOf, SINES, VIEW_REACH_M } from '@/utils/view/viewpoint';

/** Ground is shaded once for each of these gradients at which it falls away to the right. */
export const SHADE_GRADIENTS = [0.025, 0.09, 0.2];
const LEVEL_BOUNDS = [-Infinity, ...SHADE_GRADIENTS, Infinity];
/** The gradient is taken this far to each side, and further with distance, where detail is noise. */
const SIDE = { leastM: 80, perM: 0.007 };
/** Shade comes in over this distance, since the model knows little of the ground underfoot. */
const FADE_IN_M = 700;

/** The stretches that lie hidden behind a ridge, if they are long beside the ridge's own distance. */
export function hiddenStretches(horizon: Horizon, leastShare: number): number[] {
  const steps = STEPS_M;
  const stretches: number[] = [];
  for (let step = 1, ridge = 0, count = steps.length; step < count; step++) {
    if (horizon[step] === horizon[ridge]) continue;
    const nearM = steps[ridge];
    const farM = steps[step - 1];
    if (farM - nearM > nearM * leastShare + SIDE.leastM) stretches.push(nearM, farM);
    ridge = step;
  }
  return stretches;
}

/**
 * The shaded stretches for each of SHADE_GRADIENTS. The light is always from the walker's left, so
 * hills have form whichever way they face.
 */
export function shadedStretches({ eye, terrain, horizons }: Relief, column: number): number[][] {
  const { heights, width, firstColumn, firstRow } = terrain;
  const { dx, dy, ddx, ddy } = sightLineOf(eye, column);
  const rightX = (COSINES[column] / eye.xM) * COLUMNS_PER_UNIT;
  const rightY = (-SINES[column] / eye.yM) * ROWS_PER_UNIT;
  const horizon = horizons[column];
  const steps = STEPS_M;
  const height = heightAt;
  const perX = COLUMNS_PER_UNIT;
  const perY = ROWS_PER_UNIT;
  const stretches = SHADE_GRADIENTS.map((): number[] => []);
  let lastM = 0;
  let lastFall = 0;
  let level = 0;
  for (let step = 0, count = steps.length; step < count; step++) {
    if (step > 0 && horizon[step] === horizon[step - 1]) continue;
    const d = steps[step];
    const x = (eye.x + (dx + ddx * d) * d) * perX - firstColumn;
    const y = (eye.y + (dy + ddy * d) * d) * perY - firstRow;
    const sideM = SIDE.leastM + d * SIDE.perM;
    const leftM = height(heights, width, x - rightX * sideM, y - rightY * sideM);
    const rightM = height(heights, width, x + rightX * sideM, y + rightY * sideM);
    const fall =
      ((leftM - rightM) / (2 * sideM)) * (d < FADE_IN_M ? (d - steps[0]) / FADE_IN_M : 1);
    while (fall > LEVEL_BOUNDS[level + 1] || fall <= LEVEL_BOUNDS[level]) {
      const passed = fall > lastFall ? level++ : --level;
      const share = (LEVEL_BOUNDS[passed + 1] - lastFall) / (fall - lastFall);
      stretches[passed].push(lastM + (d - lastM) * share);
    }
    lastM = d;
    lastFall = fall;
  }
  while (level > 0) stretches[--level].push(VIEW_REACH_M);
  return stretches;
}
