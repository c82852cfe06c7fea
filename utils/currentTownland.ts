import { courseToLines } from '@/utils/geometry/nearest';
import { boxOf, ringsOf, toVertex } from '@/utils/geometry/outline';
import { createTownlandGrid } from '@/utils/geometry/townlandGrid';
import type { Fix } from '@/utils/position';
import type { Townland } from '@/utils/townland';

const SETTLE_MS = 15_000;

export interface Standing {
  /** Null outside every townland. */
  current: Townland | null;
  /** Where the latest fixes lie instead, and since when. */
  rival: { id: string | undefined; sinceMs: number } | null;
}

/**
 * The current townland changes when a fix lies further over the boundary than its own accuracy, or
 * after 15 s of fixes in the new one. `located` is the townland at the fix.
 */
export function nextStanding(previous: Standing, fix: Fix, located: Townland | null): Standing {
  const { current, rival } = previous;
  if (located?.id === current?.id) return { current, rival: null };
  const sinceMs = rival && rival.id === located?.id ? rival.sinceMs : fix.atMs;
  const hasCrossed =
    fix.atMs - sinceMs >= SETTLE_MS || overByM(fix, current, located) > fix.accuracyM;
  return hasCrossed
    ? { current: located, rival: null }
    : { current, rival: { id: located?.id, sinceMs } };
}

/**
 * Measured from the townland being left, so that a walk along the line between the next two still
 * leaves it. Where that one is absent, or lies beneath the new one, the new one's edge is the line.
 */
function overByM(fix: Fix, current: Townland | null, located: Townland | null): number {
  const vertex = toVertex(fix);
  const isStillOver =
    current && createTownlandGrid([current], boxOf([vertex])).townlandAt(...vertex);
  const crossed = current && !isStillOver ? current : located;
  return crossed ? courseToLines(fix, ringsOf(crossed)).distanceM : 0;
}
