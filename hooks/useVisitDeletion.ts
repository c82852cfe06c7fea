import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { logged } from '@/services/diagnostics/errorLog';
import { copyFiles } from '@/services/share/copyFiles';
import type { Visit } from '@/utils/userData/visit';

interface VisitDeletion {
  remove(visit: Visit): Promise<boolean>;
  /** The last visit removed, which can be put back until the user leaves the screen. */
  deleted: Visit | null;
  undo(): void;
  clear(): Promise<void>;
}

export function useVisitDeletion(): VisitDeletion {
  const { visitRecorder } = useApp();
  const [deleted, setDeleted] = useState<Visit | null>(null);
  useFocusEffect(useCallback(() => () => setDeleted(null), []));

  const remove = useCallback(
    async (visit: Visit) => {
      const isGone = await visitRecorder.remove(visit);
      if (isGone) setDeleted(visit);
      return isGone;
    },
    [visitRecorder],
  );

  return {
    remove,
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
