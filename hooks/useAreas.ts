import { useCallback } from 'react';

import { useApp } from '@/hooks/useApp';
import { type Query, useQuery } from '@/hooks/useQuery';
import {
  type AreaDetail,
  areaIdAt,
  type Preset,
  readArea,
  readPresets,
  townlandAt,
} from '@/services/townlands/areas';
import type { Level, Townland } from '@/utils/data/townland';
import type { LatLon } from '@/utils/geometry/outline';

/** An area by its id, or as the one of a level that lies at a point. */
export type AreaChoice = { areaId: string } | { level: Level; point: LatLon };

export function usePresets(): Query<Preset[]> {
  const { bundled } = useApp();
  return useQuery(useCallback(() => readPresets(bundled), [bundled]));
}

export function useTownlandAt({ lat, lon }: LatLon): Query<Townland | null> {
  const { bundled } = useApp();
  return useQuery(useCallback(() => townlandAt(bundled, { lat, lon }), [bundled, lat, lon]));
}

export function useArea(choice: AreaChoice | null): Query<AreaDetail | null> {
  const { bundled } = useApp();
  return useQuery(
    useCallback(async () => {
      if (!choice) return null;
      const id =
        'areaId' in choice ? choice.areaId : await areaIdAt(bundled, choice.level, choice.point);
      return id ? readArea(bundled, id) : null;
    }, [bundled, choice]),
  );
}
