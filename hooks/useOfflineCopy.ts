import { useStore } from 'zustand';

import {
  dismissOfflineNews,
  keepOffline,
  offlineCopy,
  restartWithUpdate,
} from '@/services/offline/offlineCopy';
import type { OfflineCopy } from '@/utils/offline/offlineCopy';

const ACTIONS = { dismiss: dismissOfflineNews, retry: keepOffline, restart: restartWithUpdate };

/** Null on a phone. */
export function useOfflineCopy(): (OfflineCopy & typeof ACTIONS) | null {
  const copy = useStore(offlineCopy);
  return copy && { ...copy, ...ACTIONS };
}
