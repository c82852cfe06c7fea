import { STALE_MS } from '@/utils/location/position';
import type { FixListener, TimedFix } from '@/utils/location/timedFix';

/** Calls back when good fixes, with no long gap between, pass from one townland to another. */
export function watchCrossings(onCrossing: () => void): FixListener {
  let last: TimedFix | null = null;
  return (fix) => {
    if (!fix.isGood) return;
    const before = last;
    last = fix;
    if (before && before.townland?.id !== fix.townland?.id && fix.atMs - before.atMs <= STALE_MS) {
      onCrossing();
    }
  };
}
