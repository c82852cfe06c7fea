import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/hooks/useApp';
import { type Query, useQuery } from '@/hooks/useQuery';
import { PAGE_SIZE } from '@/services/visits/visitLog';
import type { Visit } from '@/utils/userData/visit';

function orFail<T>(answer: T | null): T {
  if (answer === null) throw new Error('The history could not be read');
  return answer;
}

/** The latest visits, a page at first, so that a long history opens as fast as a short one. */
export function useHistory(): [Query<Visit[]>, showMore: () => void] {
  const { visitLog } = useApp();
  const [count, setCount] = useState(PAGE_SIZE);
  const load = useCallback(() => visitLog.latest(count).then(orFail), [visitLog, count]);
  const query = useQuery(load, useStore(visitLog.revision));
  return [query, () => query.data?.length === count && setCount(count + PAGE_SIZE)];
}

export function useVisitDates(townlandId: string): Query<string[]> {
  const { visitLog } = useApp();
  const load = useCallback(() => visitLog.datesIn(townlandId).then(orFail), [visitLog, townlandId]);
  return useQuery(load, useStore(visitLog.revision));
}
