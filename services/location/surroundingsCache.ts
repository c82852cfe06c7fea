import { logged } from '@/services/diagnostics/errorLog';
import type { Townlands } from '@/services/townlands/townlands';
import { courseBetween } from '@/utils/geometry/nearest';
import type { LatLon } from '@/utils/geometry/outline';
import { ROAM_M, type Surroundings } from '@/utils/geometry/surroundings';

/** Holds the surroundings in use and fetches the next before the walker reaches their edge. */
export function cacheSurroundings(townlands: Townlands): (point: LatLon) => Promise<Surroundings> {
  let loaded: Surroundings | null = null;
  let loading: { centre: LatLon; result: Promise<Surroundings> } | null = null;

  function load(point: LatLon): Promise<Surroundings> {
    if (loading && courseBetween(loading.centre, point).distanceM <= ROAM_M) return loading.result;
    const own = (loading = { centre: point, result: townlands.loadAround(point.lat, point.lon) });
    // A caller who waits for the result sees its failure. A failed fetch ahead is simply tried again.
    void own.result.catch(logged('Reading the surroundings')).then((surroundings) => {
      if (loading !== own) return;
      loaded = surroundings ?? loaded;
      loading = null;
    });
    return own.result;
  }

  return async (point) => {
    const awayM = loaded ? courseBetween(loaded.centre, point).distanceM : Infinity;
    if (!loaded || awayM > ROAM_M) return load(point);
    if (awayM > ROAM_M * 0.6) void load(point);
    return loaded;
  };
}
