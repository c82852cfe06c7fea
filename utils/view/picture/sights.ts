import { distanceAt } from '@/utils/view/horizons';
import { type Seen, seenAt } from '@/utils/view/panorama';
import type { Canvas } from '@/utils/view/picture/canvas';
import { patchesOf, type Slice } from '@/utils/view/picture/patches';
import type { Summit } from '@/utils/view/summits';
import { VIEW_REACH_M, wrapColumn } from '@/utils/view/viewpoint';

/** Something in the picture that can be named, and the point of the strip at which it is. */
export interface Sight extends Seen {
  summit: Summit | null;
  x: number;
  y: number;
}

export function sightOfSlice(canvas: Canvas, { townland, column, top, bottom }: Slice): Sight {
  const y = (top + bottom) / 2;
  const distanceM = distanceAt(canvas.panorama.horizons[column], canvas.slopeOf(y)) ?? VIEW_REACH_M;
  return { townland, isWater: false, distanceM, summit: null, x: column * canvas.columnWidth, y };
}

export function sightOfSummit(canvas: Canvas, summit: Summit): Sight {
  const { townland, distanceM, column, slope } = summit;
  const [x, y] = [column * canvas.columnWidth, canvas.yOf(slope)];
  return { townland, isWater: false, distanceM, summit, x, y };
}

/** Null for the sky. */
export function sightAt(canvas: Canvas, x: number, y: number): Sight | null {
  const column = wrapColumn(Math.round(x / canvas.columnWidth));
  const seen = seenAt(canvas.panorama, column, canvas.slopeOf(y));
  return seen && { ...seen, summit: null, x: column * canvas.columnWidth, y };
}

/** The townland that fills most of some columns, other than the current one; the most first. */
export function sightsAmong(canvas: Canvas, slices: Slice[], currentId: string | null): Sight[] {
  return patchesOf(slices.filter(({ townland }) => townland.id !== currentId)).map((patch) =>
    sightOfSlice(canvas, patch.slices[0]),
  );
}
