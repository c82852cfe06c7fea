import { useCallback } from 'react';

import { useApp } from '@/hooks/useApp';
import { type Query, useQuery } from '@/hooks/useQuery';
import { type HigherLevel, type Part, readParts } from '@/services/townlands/parts';

export function useAreaParts(id: string, level: HigherLevel): Query<Part[]> {
  const { bundled } = useApp();
  return useQuery(useCallback(() => readParts(bundled, id, level), [bundled, id, level]));
}
