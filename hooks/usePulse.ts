import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useLocation } from '@/hooks/useLocation';
import { livePlaceOf } from '@/utils/location/locationState';

const PULSE_MS = 1400;
/** An endless animation would keep a still phone drawing. */
const REST_AFTER_MS = 30_000;

const wakers = new Set<() => void>();

/** Spread on a screen's outermost View, so that any touch in it wakes the pulse. */
export const WAKES_PULSE = {
  onStartShouldSetResponderCapture(): boolean {
    wakers.forEach((wake) => wake());
    return false;
  },
};

/**
 * Whether the current townland should pulse: its fix is live, motion is welcome, and the screen was
 * lately opened or touched, or a boundary crossed.
 */
function useShouldPulse(): boolean {
  const liveId = useLocation((state) => state.isForeground && livePlaceOf(state)?.current?.id);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const canPulse = !!liveId && isFocused && !isMotionReduced;
  const [isResting, setResting] = useState(false);
  useEffect(() => {
    if (!canPulse) return;
    let timer: ReturnType<typeof setTimeout>;
    const wake = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => setResting(true), REST_AFTER_MS);
      setResting(false);
    };
    wake();
    wakers.add(wake);
    return () => {
      clearTimeout(timer);
      wakers.delete(wake);
    };
  }, [canPulse, liveId]);
  return canPulse && !isResting;
}

/** A style whose opacity breathes between `least` and 1. */
export function usePulse(least: number): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  const shouldPulse = useShouldPulse();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!shouldPulse) return;
    const breath = withTiming(least, { duration: PULSE_MS, easing: Easing.inOut(Easing.sin) });
    // A repeat goes back to where it began, which must be 1.
    opacity.set(1);
    opacity.set(withRepeat(breath, -1, true));
    return () => {
      opacity.set(withTiming(1, { duration: PULSE_MS / 2 }));
    };
  }, [shouldPulse, least, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

/** The same breath for MapLibre, which animates a change of opacity by itself. */
export function useMapPulse(): { isDim: boolean; durationMs: number } {
  const shouldPulse = useShouldPulse();
  const [isDim, setDim] = useState(false);
  useEffect(() => {
    if (!shouldPulse) return;
    const timer = setInterval(() => setDim((wasDim) => !wasDim), PULSE_MS);
    return () => clearInterval(timer);
  }, [shouldPulse]);
  return { isDim: isDim && shouldPulse, durationMs: PULSE_MS };
}
