import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

import { useApp } from '@/hooks/useApp';
import { useCompass } from '@/hooks/useCompass';
import { useLocation } from '@/hooks/useLocation';
import { useLocalName } from '@/hooks/useSettings';
import type { ViewState } from '@/services/view/view';
import type { Size } from '@/utils/view/picture/canvas';
import { namedSight, sightsInView, sightTapped } from '@/utils/view/picture/picture';
import type { Sight } from '@/utils/view/picture/sights';
import { viewPlaceOf } from '@/utils/view/viewPlace';

export function useLandView<T>(select: (state: ViewState) => T): T {
  return useStore(useApp().landView.store, useShallow(select));
}

/** Keeps the picture drawn from where the walker is, but only while it can be seen. */
export function useDrawnView({ width, height }: Size): void {
  const { landView } = useApp();
  const place = useCompass(viewPlaceOf);
  const isForeground = useLocation((state) => state.isForeground);
  const isShowing = useIsFocused() && isForeground;
  const nameOf = useLocalName();
  useEffect(() => {
    const subject = place && { from: place.standpoint, currentId: place.current?.id ?? null };
    landView.show(isShowing && subject ? { ...subject, width, height, nameOf } : null);
  }, [landView, isShowing, place, width, height, nameOf]);
  useEffect(() => () => landView.show(null), [landView]);
}

/**
 * Selects from what the View names. Turning renders only when the selection changes, and then in
 * slices, behind the sliding of the land. `select` must be stable.
 */
export function useNamedSight<T>(select: (sight: Sight, isTapped: boolean) => T): T | null {
  const { landView, compass } = useApp();
  const [selected, setSelected] = useState<T | null>(null);
  useEffect(() => {
    let last: T | null | undefined;
    function follow(): void {
      const { picture, tapped } = landView.store.getState();
      const state = compass.words.getState();
      const sight =
        picture && viewPlaceOf(state) && namedSight(picture, tapped, state.headingDeg ?? 0);
      const next = sight && select(sight, sight === tapped);
      if (!shallow(next, last)) startTransition(() => setSelected((last = next)));
    }
    follow();
    const stops = [landView.store.subscribe(follow), compass.words.subscribe(follow)];
    return () => stops.forEach((stop) => stop());
  }, [landView, compass, select]);
  return selected;
}

interface ViewActions {
  /** Names what is at a point, with x counted from the sight line. */
  tapAt(x: number, y: number): void;
  clearTap(): void;
  listInView(): Sight[];
}

export function useViewActions(): ViewActions {
  const { landView, compass } = useApp();
  return useMemo(() => {
    const headingDeg = (): number => compass.store.getState().headingDeg ?? 0;
    return {
      tapAt(x, y) {
        const { picture } = landView.store.getState();
        if (!picture) return;
        landView.tap(sightTapped(picture, (picture.canvas.roundWidth * headingDeg()) / 360 + x, y));
      },
      clearTap: () => landView.tap(null),
      listInView() {
        const { picture } = landView.store.getState();
        return picture ? sightsInView(picture, headingDeg()) : [];
      },
    };
  }, [landView, compass]);
}
