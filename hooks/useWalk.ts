import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import type { WalkStatus } from '@/utils/walk/walkStatus';

interface WalkControls {
  status: WalkStatus;
  /** Null in a browser, which cannot record one. */
  start: (() => void) | null;
  stop(): void;
}

export function useWalk(): WalkControls {
  const { walk, device } = useApp();
  return {
    status: useStore(walk.status),
    start: device.pocket && (() => void walk.start()),
    stop: () => void walk.stop(),
  };
}

export function useIsWalking(): boolean {
  return useWalk().status === 'on';
}
