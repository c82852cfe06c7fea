import { useEffect, useState } from 'react';

import { logError } from '@/services/diagnostics/errorLog';

export interface Query<T> {
  /** The latest answer. Until a new question is answered, it is the one to the question before. */
  data: T | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** Runs `load` whenever it or `revision` changes. A slow answer never replaces a newer one. */
export function useQuery<T>(load: () => Promise<T>, revision = 0): Query<T> {
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ load: unknown; data?: T; hasFailed?: true }>({
    load: null,
  });
  useEffect(() => {
    let isLatest = true;
    load().then(
      (data) => isLatest && setAnswer({ load, data }),
      (error) => {
        logError('Reading for a screen', error);
        if (isLatest) setAnswer({ load, hasFailed: true });
      },
    );
    return () => {
      isLatest = false;
    };
  }, [load, revision, attempt]);
  return {
    data: answer.data,
    hasFailed: answer.load === load && !!answer.hasFailed,
    retry: () => setAttempt(attempt + 1),
  };
}
