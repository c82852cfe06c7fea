import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useApp } from '@/hooks/useApp';
import { useHeadingSensor } from '@/hooks/useCompass';
import { type Walker, walkerOf } from '@/utils/map/walker';

/** The walker as the map shows them. Nothing changes, and so nothing is drawn, while the map is covered. */
export function useWalker(): Walker {
  const { location, compass } = useApp();
  const isFocused = useIsFocused();
  const [walker, setWalker] = useState(() =>
    walkerOf(location.store.getState(), compass.store.getState()),
  );
  useHeadingSensor(isFocused && walker.isNearLand);
  useEffect(() => {
    if (!isFocused) return;
    const update = (): void =>
      setWalker((shown) => {
        const next = walkerOf(location.store.getState(), compass.store.getState(), shown);
        return shallow(shown, next) ? shown : next;
      });
    update();
    const stops = [location.store.subscribe(update), compass.store.subscribe(update)];
    return () => stops.forEach((stop) => stop());
  }, [location, compass, isFocused]);
  return walker;
}
