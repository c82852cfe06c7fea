import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/hooks/useApp';
import type { CompassState } from '@/utils/compass/compassState';

/** Renders again only when the selection, or one of its members, changes. */
export function useCompass<T>(select: (state: CompassState) => T): T {
  return useStore(useApp().compass.store, useShallow(select));
}

export function useHeadingSensor(isWanted: boolean): void {
  const { compass } = useApp();
  useEffect(() => {
    compass.setDialShown(isWanted);
    return () => compass.setDialShown(false);
  }, [compass, isWanted]);
}
