import { useCallback, useMemo } from 'react';

import { useApp } from '@/hooks/useApp';
import { type Query, useQuery } from '@/hooks/useQuery';
import { createSearcher, type SearchOutcome } from '@/services/townlands/search';

/** Null while there is nothing to search for. */
export function useSearch(text: string, isTownlandsOnly: boolean): Query<SearchOutcome | null> {
  const { bundled } = useApp();
  const searcher = useMemo(
    () => createSearcher(bundled, isTownlandsOnly),
    [bundled, isTownlandsOnly],
  );
  return useQuery(useCallback(() => searcher(text), [searcher, text]));
}
