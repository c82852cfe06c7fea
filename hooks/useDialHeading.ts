import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useApp } from '@/hooks/useApp';
import { TICK_MS } from '@/services/compass/headingClock';
import { turnDeg } from '@/utils/compass/heading';

/** Fills the frames between two ticks of the heading clock. */
const BETWEEN_TICKS = { duration: TICK_MS * 2, easing: Easing.linear };

/**
 * The heading as an animated value, which changes with no render. It counts on past 360°, so the
 * dial never spins the long way round. With no heading it is north.
 */
export function useDialHeading(): SharedValue<number> {
  const { store } = useApp().compass;
  const heading = useSharedValue(store.getState().headingDeg ?? 0);
  useEffect(() => {
    let woundDeg = heading.get();
    const follow = (headingDeg: number | null): void => {
      woundDeg += turnDeg(woundDeg, headingDeg ?? 0);
      heading.set(withTiming(woundDeg, BETWEEN_TICKS));
    };
    follow(store.getState().headingDeg);
    return store.subscribe((state, previous) => {
      if (state.headingDeg !== previous.headingDeg) follow(state.headingDeg);
    });
  }, [store, heading]);
  return heading;
}
