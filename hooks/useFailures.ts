import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import type { DataFailure } from '@/services/database/dataFailure';
import type { StorageProblem } from '@/services/userData/problems';

export function useDataFailure(): DataFailure | null {
  return useStore(useApp().dataFailure);
}

export function useStorageProblem(): [StorageProblem | null, dismiss: () => void] {
  const { problem } = useApp().userData;
  return [useStore(problem), () => problem.setState(null, true)];
}
