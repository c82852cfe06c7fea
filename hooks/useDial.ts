import { startTransition, useDeferredValue, useEffect, useMemo, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useCompass } from '@/hooks/useCompass';
import { createSteadier } from '@/utils/compass/steadier';
import type { Townland } from '@/utils/data/townland';
import type { Point } from '@/utils/dial/dialPlane';
import { rangeFacing } from '@/utils/dial/dialScale';
import { createSceneKeeper, type DialScene, townlandUnder } from '@/utils/dial/dialScene';

/** How long the heading must hold before the dial draws back, and before it comes in again. */
const WIDEN_MS = 300;
const NARROW_MS = 1500;

/** Finds what a tap fell on. It reads the heading at that moment, with no render as it changes. */
export function useTownlandUnder(scene: DialScene | null): (point: Point) => Townland | null {
  const { store } = useApp().compass;
  return (point) => scene && townlandUnder(scene, point, store.getState().headingDeg ?? 0);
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

  const [steady] = useState(createSteadier);
  const change = useCompass((state) => {
    const facedM = (showsFacing && state.facing?.distanceM) || 0;
    const wantedM = scene ? rangeFacing(facedM, scene.usualRangeM) : 0;
    return wantedM === leastM ? null : { wantedM, steadyDeg: steady(state.headingDeg ?? 0) };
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
