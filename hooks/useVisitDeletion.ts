import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { logged } from '@/services/diagnostics/errorLog';
import { copyFiles } from '@/services/share/copyFiles';
import type { Visit } from '@/utils/userData/visit';

/** Longer than the gap in a double tap. */
const SETTLE_MS = 600;

interface VisitDeletion {
  remove(visit: Visit): Promise<boolean>;
  /** True for a moment after `remove`, while the next row slides under the finger. */
  isSettling: boolean;
  /** The last visit removed, which can be put back until the user leaves the screen. */
  deleted: Visit | null;
  undo(): void;
  clear(): Promise<void>;
}

export function useVisitDeletion(): VisitDeletion {
  const { visitRecorder } = useApp();
  const [deleted, setDeleted] = useState<Visit | null>(null);
  const [isSettling, setSettling] = useState(false);
  useFocusEffect(useCallback(() => () => setDeleted(null), []));

  const remove = useCallback(
    async (visit: Visit) => {
      setSettling(true);
      const isGone = await visitRecorder.remove(visit);
      if (isGone) setDeleted(visit);
      setTimeout(() => setSettling(false), SETTLE_MS);
      return isGone;
    },
    [visitRecorder],
  );

  return {
    remove,
    isSettling,
    deleted,
    undo() {
      if (deleted)
        void visitRecorder.undoRemove(deleted).then((isBack) => isBack && setDeleted(null));
    },
    async clear() {
      setDeleted(null);
      await copyFiles.erase().catch(logged('Erasing the last copy of the history'));
      await visitRecorder.clear();
    },
  };
}
