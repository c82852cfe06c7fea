import { useCallback } from 'react';

import { useApp } from '@/hooks/useApp';
import { type Query, useQuery } from '@/hooks/useQuery';
import { type Preset, readPresets } from '@/services/townlands/areas';
import { createTownlands } from '@/services/townlands/townlands';
import type { LatLon } from '@/utils/geometry/outline';
import type { Townland } from '@/utils/townland';

export function usePresets(): Query<Preset[]> {
  const { bundled } = useApp();
  return useQuery(useCallback(() => readPresets(bundled), [bundled]));
}

export function useTownlandAt({ lat, lon }: LatLon): Query<Townland | null> {
  const { bundled } = useApp();
  return useQuery(
    useCallback(
      async () => (await createTownlands(bundled).loadAround(lat, lon)).locate(lat, lon),
      [bundled, lat, lon],
    ),
  );
}
