import { startTransition, useDeferredValue, useEffect, useMemo, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useCompass } from '@/hooks/useCompass';
import type { CompassState } from '@/utils/compass/compassState';
import { turnDeg } from '@/utils/compass/heading';
import { rangeFacing } from '@/utils/dial/dialScale';
import { createSceneKeeper, type DialScene } from '@/utils/dial/dialScene';
import type { Facing } from '@/utils/geometry/facing';

// Values here are deferred, so that React draws them in slices and the dial turns on meanwhile.

const TREMOR_DEG = 4;
/** How long the heading must hold before the dial draws back, and before it comes in again. */
const WIDEN_MS = 300;
const NARROW_MS = 1500;

/** The faced townland and then those beyond it. */
export function useCrossings(): Facing[] {
  const { dialPlace, facing, facingDeg } = useDeferredValue(
    useCompass(({ dialPlace, facing, facingDeg }) => ({
      dialPlace,
      facing,
      facingDeg,
    })),
  );
  return useMemo(() => {
    if (!dialPlace || !facing || facingDeg === null) return [];
    const { standpoint, surroundings } = dialPlace;
    return [facing, ...surroundings.beyond(standpoint.lat, standpoint.lon, facingDeg, facing)];
  }, [dialPlace, facing, facingDeg]);
}

/** Reads the heading at the moment of a tap, with no render as it changes. */
export function useReadHeading(): () => number {
  const { store } = useApp().compass;
  return () => store.getState().headingDeg ?? 0;
}

/** The heading without a hand's tremor, for what would flicker with it. */
export function useSteadyHeading(): number {
  const [select] = useState(createSteadier);
  return useDeferredValue(useCompass(select));
}

function createSteadier(): (state: CompassState) => number {
  let steadyDeg = 0;
  return ({ headingDeg }) => {
    if (Math.abs(turnDeg(steadyDeg, headingDeg ?? 0)) > TREMOR_DEG) steadyDeg = headingDeg ?? 0;
    return steadyDeg;
  };
}

/**
 * The ground at the chosen range, or else at the usual one. That widens to bring the faced townland
 * into view, but only once a turn is over, so that turning draws nothing.
 */
export function useDialScene(
  reach: number,
  chosenM: number | null,
  showsFacing: boolean,
): DialScene | null {
  const place = useDeferredValue(useCompass(({ dialPlace }) => dialPlace));
  const [sceneAt] = useState(createSceneKeeper);
  const [leastM, setLeastM] = useState(0);
  const scene = useMemo(
    () => place && sceneAt(place, reach, { chosenM, leastM }),
    [sceneAt, place, reach, chosenM, leastM],
  );

  const [steadyDegOf] = useState(createSteadier);
  const change = useCompass((state) => {
    const facedM = (showsFacing && state.facing?.distanceM) || 0;
    const wantedM = scene ? rangeFacing(facedM, scene.usualRangeM) : 0;
    return wantedM === leastM ? null : { wantedM, steadyDeg: steadyDegOf(state) };
  });
  useEffect(() => {
    if (!change) return;
    const { wantedM } = change;
    const timer = setTimeout(
      () => startTransition(() => setLeastM(wantedM)),
      wantedM > leastM ? WIDEN_MS : NARROW_MS,
    );
    return () => clearTimeout(timer);
  }, [change, leastM]);
  return scene;
}
