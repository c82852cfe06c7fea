import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/hooks/useApp';
import { useLocation } from '@/hooks/useLocation';
import type { CompassState } from '@/utils/compass/compassState';

/** Renders again only when the selection, or one of its members, changes. */
export function useCompass<T>(select: (state: CompassState) => T): T {
  return useStore(useApp().compass.words, useShallow(select));
}

/** Runs the heading sensor for a screen other than the Compass. Any number may ask at once. */
export function useHeadingSensor(isWanted: boolean): void {
  const { compass } = useApp();
  useEffect(() => (isWanted ? compass.holdHeading() : undefined), [compass, isWanted]);
}

/** Runs the heading sensor, and keeps up the dial's place, the neighbours and Facing. */
export function useDialShown(isShown: boolean): void {
  const { compass } = useApp();
  useEffect(() => {
    compass.setDialShown(isShown);
    return () => compass.setDialShown(false);
  }, [compass, isShown]);
}

/** Turns the dial clockwise by hand, which needs a set location. */
export function useTurnBy(): (turnDeg: number) => void {
  return useApp().compass.turnBy;
}

/** Drags the View: see `Compass.lineUpBy`. */
export function useLineUpBy(): (turnDeg: number) => void {
  return useApp().compass.lineUpBy;
}

/** Gives the dial back to the sensor. Null unless it was turned or corrected, and there may be one. */
export function useFollowSensor(): (() => void) | null {
  const { followSensor } = useApp().compass;
  const isSimulated = useLocation(({ simulatedLocation }) => simulatedLocation !== null);
  const canFollow = useCompass(
    ({ correctionDeg, isTurnedByHand, hasSensor }) =>
      correctionDeg !== 0 || (isTurnedByHand && (hasSensor || !isSimulated)),
  );
  return canFollow ? followSensor : null;
}
