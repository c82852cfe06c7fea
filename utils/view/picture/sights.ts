import { distanceAt } from '@/utils/view/horizons';
import { type Seen, seenAt } from '@/utils/view/panorama';
import type { Canvas } from '@/utils/view/picture/canvas';
import { patchesOf, type Slice } from '@/utils/view/picture/patches';
import type { Summit } from '@/utils/view/summits';
import { COLUMN_DEG, VIEW_REACH_M, wrapColumn } from '@/utils/view/viewpoint';

/** Something in the picture that can be named, and the point of the strip at which it is. */
export interface Sight extends Seen {
  summit: Summit | null;
  bearingDeg: number;
  x: number;
  y: number;
}

function sightOf(canvas: Canvas, seen: Seen, column: number, y: number): Sight {
  const { townland, isWater, distanceM } = seen;
  const bearingDeg = column * COLUMN_DEG;
  const x = column * canvas.columnWidth;
  return { townland, isWater, distanceM, summit: null, bearingDeg, x, y };
}

export function sightOfSlice(canvas: Canvas, { townland, column, top, bottom }: Slice): Sight {
  const y = (top + bottom) / 2;
  const distanceM = distanceAt(canvas.panorama.horizons[column], canvas.slopeOf(y)) ?? VIEW_REACH_M;
  return sightOf(canvas, { townland, isWater: false, distanceM }, column, y);
}

export function sightOfSummit(canvas: Canvas, summit: Summit): Sight {
  const seen = { ...summit, isWater: false };
  return { ...sightOf(canvas, seen, summit.column, canvas.yOf(summit.slope)), summit };
}

/** Null for the sky. */
export function sightAt(canvas: Canvas, x: number, y: number): Sight | null {
  const column = wrapColumn(Math.round(x / canvas.columnWidth));
  const seen = seenAt(canvas.panorama, column, canvas.slopeOf(y));
  return seen && sightOf(canvas, seen, column, y);
}

/** The townlands that fill most of some slices, the most first, each where it is deepest. */
export function sightsAmong(canvas: Canvas, slices: Slice[], count = Infinity): Sight[] {
  return patchesOf(slices)
    .slice(0, count)
    .map((patch) => sightOfSlice(canvas, patch.slices[0]));
}
