import type { Townland } from '@/utils/data/townland';
import { clamp } from '@/utils/general/numbers';
import { FACING_REACH_M } from '@/utils/geometry/facing';
import { courseToLines, nearestShape } from '@/utils/geometry/nearest';
import { type LatLon, ringsOf } from '@/utils/geometry/outline';
import type { Surroundings } from '@/utils/geometry/surroundings';

/** The distances from the walker to the rim. They go in steps, so that the scale holds still. */
export const RANGES_M = [100, 150, 250, 400, 600, 800, 1100, 1500, 2000, 2500, FACING_REACH_M];
const LEAST_CHOSEN_M = 250;
/** At this range a boundary 100 m away still stands well clear of the walker's dot. */
const CLOSE_RANGE_M = 800;
/** A boundary is drawn no further out than this, so that some of the ground behind it shows. */
const BOUNDARY_SHARE = 0.72;
/** A range is kept until the need has changed by this factor. */
const SLACK = 1.25;
const EIGHT_WAYS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

function rangeOfAtLeast(neededM: number): number {
  return RANGES_M.find((rangeM) => rangeM >= neededM) ?? FACING_REACH_M;
}

/** The range that shows a neighbour in most directions, unless that would hide a near boundary. */
export function rangeAround(
  point: LatLon,
  surroundings: Surroundings,
  current: Townland | null,
  heldM = 0,
): number {
  const neededM = Math.max(LEAST_CHOSEN_M, neededAround(point, surroundings, current));
  const isHeld =
    heldM >= rangeOfAtLeast(neededM / SLACK) && heldM <= rangeOfAtLeast(neededM * SLACK);
  return isHeld && heldM >= LEAST_CHOSEN_M ? heldM : rangeOfAtLeast(neededM);
}

function neededAround(point: LatLon, surroundings: Surroundings, current: Townland | null): number {
  if (!current) {
    const nearest = nearestShape(point, surroundings.townlands, FACING_REACH_M);
    return Math.max(CLOSE_RANGE_M, 2 * (nearest?.distanceM ?? 0));
  }
  const mostM = Math.max(CLOSE_RANGE_M, 5 * courseToLines(point, ringsOf(current)).distanceM);
  const distancesM = EIGHT_WAYS_DEG.flatMap(
    (headingDeg) =>
      surroundings.facing(point.lat, point.lon, headingDeg, current.id)?.distanceM ?? [],
  ).sort((a, b) => a - b);
  const usualM = distancesM[Math.floor(distancesM.length * 0.7)] ?? Infinity;
  return Math.min(mostM, usualM / BOUNDARY_SHARE);
}

/** The range that brings the faced townland into view, or 0 if `rangeM` shows it already. */
export function rangeFacing(facedM: number, rangeM: number): number {
  return facedM <= rangeM * 0.85 ? 0 : rangeOfAtLeast(facedM / BOUNDARY_SHARE);
}

/** The walker's dot shrinks as the range grows, so that it never covers a boundary 100 m away. */
export function dotRadius(pointsPerM: number): number {
  return clamp(100 * pointsPerM - 1, 1.5, 7.5);
}
