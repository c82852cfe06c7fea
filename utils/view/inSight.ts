import type { Work } from '@/utils/general/work';
import { cellsOf } from '@/utils/geometry/areaCells';
import type { Box } from '@/utils/geometry/outline';
import { type Horizon, STEPS_M } from '@/utils/view/horizons';
import { sightLineOf, type Viewpoint } from '@/utils/view/viewpoint';

/** About 700 m square, in units. */
const WIDTH = 1024;
const HEIGHT = 600;

/** Roughly where the visible ground lies, so that outlines elsewhere are neither read nor decoded. */
export interface InSight {
  /** The database's cells that hold any. */
  cells: number[];
  meets(box: Box): boolean;
}

export function* findInSight(eye: Viewpoint, horizons: Horizon[], reach: Box): Work<InSight> {
  const west = Math.floor(reach.minX / WIDTH);
  const south = Math.floor(reach.minY / HEIGHT);
  const across = Math.floor(reach.maxX / WIDTH) - west + 1;
  const up = Math.floor(reach.maxY / HEIGHT) - south + 1;
  const isSeen = new Uint8Array(across * up);

  function mark(horizon: Horizon, column: number): void {
    const { dx, dy, ddx, ddy } = sightLineOf(eye, column);
    const x = eye.x - west * WIDTH;
    const y = eye.y - south * HEIGHT;
    const steps = STEPS_M;
    for (let step = 0, count = steps.length, last = -Infinity; step < count; step++) {
      if (horizon[step] === last) continue;
      last = horizon[step];
      const d = steps[step];
      const row = ((y + (dy + ddy * d) * d) / HEIGHT) | 0;
      isSeen[row * across + (((x + (dx + ddx * d) * d) / WIDTH) | 0)] = 1;
    }
  }
  for (let column = 0; column < horizons.length; column++) {
    mark(horizons[column], column);
    if (column % 32 === 0) yield;
  }

  const cells = new Set<number>();
  isSeen.forEach((seen, at) => {
    if (!seen) return;
    const minX = (west + (at % across)) * WIDTH;
    const minY = (south + Math.floor(at / across)) * HEIGHT;
    const block = { minX, minY, maxX: minX + WIDTH - 1, maxY: minY + HEIGHT - 1 };
    for (const cell of cellsOf(block)) cells.add(cell);
  });

  function meets({ minX, minY, maxX, maxY }: Box): boolean {
    const first = Math.max(0, Math.floor(minX / WIDTH) - west);
    const last = Math.min(across - 1, Math.floor(maxX / WIDTH) - west);
    const top = Math.min(up - 1, Math.floor(maxY / HEIGHT) - south);
    for (let row = Math.max(0, Math.floor(minY / HEIGHT) - south); row <= top; row++) {
      for (let i = first; i <= last; i++) if (isSeen[row * across + i]) return true;
    }
    return false;
  }
  return { cells: [...cells], meets };
}
