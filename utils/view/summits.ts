import type { Names } from '@/utils/data/townland';
import { joinParts } from '@/utils/general/format';
import { toDegrees } from '@/utils/general/numbers';
import type { ViewTownland } from '@/utils/view/bands';
import { type Horizon, slopeAt } from '@/utils/view/horizons';
import { columnAt, eastOf, northOf, VIEW_REACH_M, type Viewpoint } from '@/utils/view/viewpoint';

/** A summit is in sight if ground this near it is, since a rounded top hides behind its own brow. */
const TOP_M = 200;

export interface StoredSummit extends Names {
  x: number;
  y: number;
  heightM: number | null;
  townlandId: string | null;
}

export interface Summit extends StoredSummit {
  townland: ViewTownland | null;
  column: number;
  distanceM: number;
  /** That at which its top is seen. */
  slope: number;
}

/** Those in sight, other than the one underfoot. */
export function summitsInSight(
  eye: Viewpoint,
  horizons: Horizon[],
  stored: StoredSummit[],
  townlands: ViewTownland[],
): Summit[] {
  return stored.flatMap((summit) => {
    const eastM = eastOf(eye, summit.x, summit.y);
    const northM = northOf(eye, eastM, summit.y);
    const distanceM = Math.hypot(eastM, northM);
    if (distanceM < TOP_M || distanceM > VIEW_REACH_M) return [];
    const column = columnAt(toDegrees(Math.atan2(eastM, northM)));
    const slope = slopeAt(horizons[column], distanceM);
    if (slope <= slopeAt(horizons[column], distanceM - TOP_M)) return [];
    const townland = townlands.find(({ id }) => id === summit.townlandId) ?? null;
    return [{ ...summit, townland, column, distanceM, slope }];
  });
}

/** Such as "Djouce 725 m". */
export function summitLabel(summit: Summit, nameOf: (names: Names) => string): string {
  return joinParts([nameOf(summit), summit.heightM !== null && `${summit.heightM}\u00a0m`], ' ');
}
