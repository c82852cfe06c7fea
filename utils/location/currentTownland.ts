import type { Townland } from '@/utils/data/townland';
import { courseToLines } from '@/utils/geometry/nearest';
import { ringsOf, toVertex } from '@/utils/geometry/outline';
import { groundAt } from '@/utils/geometry/townlandGrid';
import type { Fix } from '@/utils/location/position';

const SETTLE_MS = 15_000;
/**
 * A fix's accuracy holds only about two times in three, so on a road that is a boundary stray fixes
 * would flip the card. Such a road shows as fixes that keep changing sides, and there one fix must
 * be further over before it counts alone.
 */
const ON_THE_LINE = { sideChanges: 3, withinMs: 60_000, accuracies: 3 };

export interface Standing {
  /** Null outside every townland. */
  current: Townland | null;
  /** The townland at the latest fix. */
  located: Townland | null;
  /** When the last few fixes that lay in a different townland from the one before were taken. */
  sideChangesMs: number[];
}

export function firstStanding(located: Townland | null): Standing {
  return { current: located, located, sideChangesMs: [] };
}

/**
 * The current townland changes when a fix lies further over the boundary than its own accuracy, or
 * after 15 s of fixes in the new one. `located` is the townland at the fix.
 */
export function nextStanding(previous: Standing, fix: Fix, located: Townland | null): Standing {
  const { current, sideChangesMs: before } = previous;
  const sideChangesMs =
    located?.id === previous.located?.id
      ? before
      : [fix.atMs, ...before].slice(0, ON_THE_LINE.sideChanges);
  if (located?.id === current?.id) return { current, located, sideChangesMs };

  const isOnTheLine =
    before.length === ON_THE_LINE.sideChanges &&
    before.every((atMs) => fix.atMs - atMs < ON_THE_LINE.withinMs);
  const marginM = fix.accuracyM * (isOnTheLine ? ON_THE_LINE.accuracies : 1);
  const hasCrossed =
    fix.atMs - sideChangesMs[0] >= SETTLE_MS || overByM(fix, current, located) > marginM;
  return { current: hasCrossed ? located : current, located, sideChangesMs };
}

/**
 * Measured from the townland being left, so that a walk along the line between the next two still
 * leaves it. Where that one is absent, or lies beneath the new one, the new one's edge is the line.
 */
function overByM(fix: Fix, current: Townland | null, located: Townland | null): number {
  const isStillOver = current && groundAt([current], toVertex(fix));
  const crossed = current && !isStillOver ? current : located;
  return crossed ? courseToLines(fix, ringsOf(crossed)).distanceM : 0;
}
