import { groupBy } from '@/utils/general/groups';
import type { Work } from '@/utils/general/work';
import type { ViewTownland } from '@/utils/view/bands';
import type { Canvas } from '@/utils/view/picture/canvas';

/** A band as it is drawn: `top` is above `bottom`. */
export interface Slice {
  townland: ViewTownland;
  column: number;
  top: number;
  bottom: number;
}

/** For each column, the ground of each townland that shows in the picture, from near to far. */
export function* slicesOf({ panorama, height, yAt }: Canvas): Work<Slice[][]> {
  const columns: Slice[][] = [];
  for (let column = 0; column < panorama.bands.length; column++) {
    const horizon = panorama.horizons[column];
    const slices: Slice[] = [];
    for (const { townland, isWater, nearM, farM } of panorama.bands[column]) {
      if (!townland || isWater) continue;
      const top = yAt(horizon, farM);
      const bottom = Math.min(height, yAt(horizon, nearM));
      if (top < bottom) slices.push({ townland, column, top, bottom });
    }
    columns.push(slices);
    if (column % 16 === 0) yield;
  }
  return columns;
}

export function depthOf({ top, bottom }: Slice): number {
  return bottom - top;
}

/** One townland's slices in some columns, and how much of them it fills. */
interface Patch {
  townland: ViewTownland;
  /** The deepest first. */
  slices: Slice[];
  depth: number;
}

/** The townlands that some slices show, with the one that fills most first. */
export function patchesOf(slices: Slice[]): Patch[] {
  return [...groupBy(slices, ({ townland }) => townland)]
    .map(([townland, own]) => ({
      townland,
      slices: own.sort((a, b) => depthOf(b) - depthOf(a)),
      depth: own.reduce((sum, slice) => sum + depthOf(slice), 0),
    }))
    .sort((a, b) => b.depth - a.depth);
}
