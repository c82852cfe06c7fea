import { useCallback } from 'react';

import { useApp } from '@/hooks/useApp';
import { useQuery } from '@/hooks/useQuery';
import { loadWater, type Water } from '@/services/townlands/water';
import { courseBetween } from '@/utils/geometry/nearest';
import type { LatLon } from '@/utils/geometry/outline';

/** The water read for the last surroundings serves a walker until the next is read, but not a jump. */
const STILL_SERVES_M = 600;

const loads = new WeakMap<LatLon, Promise<Water>>();

/** The lakes and sea around the centre of some surroundings, read once however many ask. */
export function useWater(centre: LatLon | undefined): Water | null {
  const { bundled } = useApp();
  const { data } = useQuery(
    useCallback(async () => {
      if (!centre) return null;
      const loading = loads.get(centre) ?? loadWater(bundled, centre);
      loads.set(centre, loading);
      return { centre, water: await loading };
    }, [bundled, centre]),
  );
  return centre && data && courseBetween(data.centre, centre).distanceM <= STILL_SERVES_M
    ? data.water
    : null;
}
