import type { Townland } from '@/utils/data/townland';
import { courseBetween } from '@/utils/geometry/nearest';
import type { LatLon } from '@/utils/geometry/outline';
import type { Fix } from '@/utils/location/position';

/** A fix's accuracy holds only about two times in three, so one fix must be this much further over. */
const MOST_EXTRA_M = 15;
/** Fixes that keep coming back over the line straddle it, and then one must be twice as far over. */
const ASTRIDE = { returns: 2, withinMs: 60_000 };
/** Longer than a fix usually strays to one side. */
const SETTLE_MS = 40_000;
const WALK_M_PER_MS = 1.4 / 1000;
/** On a road that is a boundary, fixes lean to one side for minutes. So each stretch walked costs time. */
const STRETCH = { lengthM: 20, costMs: 12_000 };

/** The evidence that the walker has left the current townland. */
export interface Doubt {
  /** Time spent over the line, less time spent back inside it. */
  overMs: number;
  /** The latest fix's time and side. */
  atMs: number;
  isOver: boolean;
  stretchStart: LatLon;
  /** When the fixes last came back inside, the latest first. */
  returnsMs: number[];
}

export interface Standing {
  /** Null outside every townland. */
  current: Townland | null;
  doubt: Doubt;
}

export function firstStanding(fix: Fix, located: Townland | null): Standing {
  const doubt = { overMs: 0, atMs: fix.atMs, isOver: false, stretchStart: fix, returnsMs: [] };
  return { current: located, doubt };
}

/**
 * The current townland gives way to `located`, the one at the fix, only on evidence: one fix that is
 * clearly beyond its own error, or enough time over the line. `overM` is how far over the fix lies.
 */
export function nextStanding(
  { current, doubt: before }: Standing,
  fix: Fix,
  located: Townland | null,
  overM: number,
): Standing {
  const doubt = nextDoubt(before, fix, located?.id !== current?.id);
  const isAstride = fix.atMs - doubt.returnsMs[ASTRIDE.returns - 1] < ASTRIDE.withinMs;
  const marginM = (fix.accuracyM + Math.min(fix.accuracyM, MOST_EXTRA_M)) * (isAstride ? 2 : 1);
  // A vague fix is believed only once the walker could have gone as far as its error.
  const settleMs = Math.max(SETTLE_MS, fix.accuracyM / WALK_M_PER_MS);
  const hasLeft = doubt.isOver && (!current || overM > marginM || doubt.overMs >= settleMs);
  return hasLeft ? firstStanding(fix, located) : { current, doubt };
}

function nextDoubt(before: Doubt, fix: Fix, isOver: boolean): Doubt {
  // The time between fixes on two sides of the line counts for neither.
  const weight = Number(before.isOver) + Number(isOver) - 1;
  const hasWalked = courseBetween(before.stretchStart, fix).distanceM > STRETCH.lengthM;
  const gainMs = weight * (fix.atMs - before.atMs) - (hasWalked ? STRETCH.costMs : 0);
  return {
    overMs: Math.max(0, before.overMs + gainMs),
    atMs: fix.atMs,
    isOver,
    stretchStart: hasWalked ? fix : before.stretchStart,
    returnsMs:
      weight === 0 && !isOver
        ? [fix.atMs, ...before.returnsMs].slice(0, ASTRIDE.returns)
        : before.returnsMs,
  };
}
