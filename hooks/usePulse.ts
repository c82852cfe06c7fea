import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useLocation } from '@/hooks/useLocation';

const PULSE_MS = 1400;

/** Whether the current townland should pulse: its fix is live, it is in view, and motion is welcome. */
function useShouldPulse(): boolean {
  const isLive = useLocation(
    ({ isForeground, staleMinutes }) => isForeground && staleMinutes === null,
  );
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return isLive && isFocused && !isMotionReduced;
}

/** A style whose opacity breathes between `least` and 1. */
export function usePulse(least: number): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  const shouldPulse = useShouldPulse();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!shouldPulse) return;
    const breath = withTiming(least, { duration: PULSE_MS, easing: Easing.inOut(Easing.sin) });
    opacity.set(withRepeat(breath, -1, true));
    return () => {
      cancelAnimation(opacity);
      opacity.set(1);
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
