import { isInIreland } from '@/utils/coordinates/ireland';
import { pointAlong } from '@/utils/geometry/nearest';
import type { LatLon } from '@/utils/geometry/outline';
import type { Place } from '@/utils/location/place';

/** Null where the data cannot tell. */
export type IsWaterAt = (point: LatLon) => boolean | null;

/** The Mull of Kintyre lies in the north-east corner of Ireland's bounding box. */
const SCOTLAND = { southLat: 55.25, westLon: -5.9 };
/** A townland's edge and the water's are drawn apart, by up to the terrain's 90 m and more. */
const PAST_EDGE_M = [15, 50, 100, 200];

type WhyNone = 'water' | 'noneHere' | 'waterOrNone' | 'abroad';

/** Why a point is in no townland. */
export function whyNoTownland(point: LatLon, isWater: boolean | null): WhyNone {
  const isScotland = point.lat > SCOTLAND.southLat && point.lon > SCOTLAND.westLon;
  if (!isInIreland(point) || isScotland) return 'abroad';
  return isWater === null ? 'waterOrNone' : isWater ? 'water' : 'noneHere';
}

/** Where a line that reaches no other townland leaves the current one. Null if it never does. */
export function edgeAhead(
  { standpoint, surroundings }: Pick<Place, 'standpoint' | 'surroundings'>,
  headingDeg: number,
  isWaterAt?: IsWaterAt,
): { distanceM: number; isWater: boolean } | null {
  const gap = surroundings.gap(standpoint.lat, standpoint.lon, headingDeg);
  if (!gap) return null;
  const isWater = PAST_EDGE_M.map((pastM) => Math.min(gap.toM, gap.fromM + pastM)).some(
    (distanceM) => isWaterAt?.(pointAlong(standpoint, { bearingDeg: headingDeg, distanceM })),
  );
  return { distanceM: gap.fromM, isWater };
}
