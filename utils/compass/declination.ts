import { magvar } from 'magvar';

import type { LatLon } from '@/utils/geometry/outline';

/** How far east of true north the needle points, by the World Magnetic Model. */
export function declinationDeg({ lat, lon }: LatLon, nowMs: number): number {
  return magvar(lat, lon, 0, new Date(nowMs));
}
