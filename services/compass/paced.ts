import type { StoreApi } from 'zustand/vanilla';

import { createGuardedStore } from '@/services/diagnostics/guardedStore';
import type { CompassState } from '@/utils/compass/compassState';

/** Nobody reads words that change faster, and each change costs the turning picture a frame. */
const PACE_MS = 200;
const TURNING: readonly string[] = ['headingDeg', 'facing', 'facingDeg', 'isAtRest'];

/**
 * Follows the compass, but during a turn only five times a second. It needs no timer, since a turn
 * always ends with a change to rest.
 */
export function paced(store: StoreApi<CompassState>, now: () => number): StoreApi<CompassState> {
  const follower = createGuardedStore('paced compass', store.getState());
  let followedAtMs = 0;
  store.subscribe((state) => {
    const shown = follower.getState();
    const isOnlyTurning =
      !state.isAtRest &&
      (Object.keys(state) as (keyof CompassState)[]).every(
        (key) => state[key] === shown[key] || TURNING.includes(key),
      );
    if (isOnlyTurning && Math.abs(now() - followedAtMs) < PACE_MS) return;
    followedAtMs = now();
    follower.setState(state);
  });
  return follower;
}
